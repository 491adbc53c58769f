import {StyleSheet, View} from 'react-native';
import {usePalette} from '../theme';
import {Glyph} from './Glyph';

/** An icon on the tint of `tone`, as the `leading` of a row. */
export function IconTile({icon, tone = 'neutral'}) {
  const {tint, text} = usePalette().tones[tone];
  return (
    <View style={[styles.tile, {backgroundColor: tint}]}>
      <Glyph name={icon} size={20} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center'},
});
