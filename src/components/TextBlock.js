import {View} from 'react-native';
import {AppText} from './AppText';
import {SectionTitle} from './SectionTitle';
import {Surface} from './Surface';

/** A titled paragraph, such as a description. Renders nothing without text. */
export function TextBlock({title, text}) {
  if (!text) {
    return null;
  }
  return (
    <View>
      <SectionTitle title={title} />
      <Surface isPadded>
        <AppText selectable>{text}</AppText>
      </Surface>
    </View>
  );
}
