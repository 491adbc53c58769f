import {IconTile} from '../../components';

/** Categories are free text, so the first matching pattern decides. */
const CATEGORY_ICONS = [
  [/laptop|notebook|computer/i, 'laptop'],
  [/monitor|display|screen/i, 'monitor'],
  [/headphone|headset|audio/i, 'headphones'],
  [/phone|mobile/i, 'cellphone'],
  [/tablet/i, 'tablet'],
  [/camera|photo/i, 'camera-outline'],
  [/printer/i, 'printer-outline'],
  [/furniture|desk\b|chair/i, 'table-furniture'],
  [/vehicle|\b(car|van)s?\b/i, 'car-outline'],
  [/tool/i, 'tools'],
];

export function AssetIcon({category = '', size}) {
  const icon = CATEGORY_ICONS.find(([pattern]) => pattern.test(category))?.[1] ?? 'cube-outline';
  return <IconTile icon={icon} size={size} />;
}
