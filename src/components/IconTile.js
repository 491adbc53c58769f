import {StyleSheet, View} from 'react-native';
import {usePalette} from '../theme';
import {Glyph} from './Glyph';

/** An icon on a rounded square, which takes the tint of `tone` if there is one. */
export function IconTile({icon, tone, size = 36}) {
  const {tones, track} = usePalette();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: tone ? tones[tone].tint : track,
  };
  return (
    <View style={[styles.tile, shape]}>
      <Glyph name={icon} size={size * 0.56} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}});
