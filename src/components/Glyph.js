import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import {getToneColor, usePalette} from '../theme';

/** A decorative Material Design icon. The control that holds it carries the label. */
export function Glyph({name, size = 22, tone = 'secondary', color}) {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getToneColor(palette, tone)}
    />
  );
}
