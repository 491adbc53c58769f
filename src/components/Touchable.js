import {Pressable} from 'react-native';
import {usePalette} from '../theme';

/** A pressable area that darkens while pressed. Its role defaults to "button". */
export function Touchable({style, isDisabled = false, ...props}) {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({pressed}) => [style, pressed && {backgroundColor: palette.pressed}]}
      {...props}
    />
  );
}
