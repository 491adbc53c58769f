import {View} from 'react-native';
import {usePalette} from '../theme';

/** `fraction` is from 0 to 1, and `tone` a key of `palette.tones`. Further props go to the track. */
export function FractionBar({fraction, tone = 'accent', height = 6, style, ...trackProps}) {
  const {tones, track} = usePalette();
  const shape = {height, borderRadius: height / 2};
  const fill = {
    width: `${Math.min(fraction, 1) * 100}%`,
    minWidth: fraction > 0 ? height : 0,
    backgroundColor: tones[tone].marker,
  };
  return (
    <View {...trackProps} style={[shape, {backgroundColor: track}, style]}>
      <View style={[shape, fill]} />
    </View>
  );
}
