import {View} from 'react-native';
import {Glyph} from '../../components';
import {createStylesHook} from '../../theme';

export function FileTypeIcon({mimeType, size = 36}) {
  const styles = useStyles();
  const icon = mimeType.startsWith('image/') ? 'image-outline' : 'file-document-outline';
  return (
    <View style={[styles.ground, {width: size, height: size, borderRadius: size * 0.28}]}>
      <Glyph name={icon} size={size * 0.56} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  ground: {alignItems: 'center', justifyContent: 'center', backgroundColor: palette.track},
}));
