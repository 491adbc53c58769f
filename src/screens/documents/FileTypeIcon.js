import {IconTile} from '../../components';

export function FileTypeIcon({mimeType, size}) {
  const icon = mimeType.startsWith('image/') ? 'image-outline' : 'file-document-outline';
  return <IconTile icon={icon} size={size} />;
}
