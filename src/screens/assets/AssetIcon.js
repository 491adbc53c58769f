import {View} from 'react-native';
import {Glyph} from '../../components';
import {createStylesHook} from '../../theme';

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

export function AssetIcon({category = '', size = 36}) {
  const styles = useStyles();
  const icon = CATEGORY_ICONS.find(([pattern]) => pattern.test(category))?.[1] ?? 'cube-outline';
  return (
    <View style={[styles.ground, {width: size, height: size, borderRadius: size * 0.28}]}>
      <Glyph name={icon} size={size * 0.56} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  ground: {alignItems: 'center', justifyContent: 'center', backgroundColor: palette.track},
}));
