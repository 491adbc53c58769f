import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE, SPACING} from '../../theme';
import {AppText} from '../AppText';
import {IconAction} from '../IconAction';

export const HEADER_HEIGHT = 52;

export function TitleHeader({title, actions, canGoBack}) {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState(state => state.routes[0].key === route.key);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {canGoBack && !isFirstScreen && (
          <IconAction icon="arrow-left" label="Back" onPress={navigation.goBack} />
        )}
      </View>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[styles.title, actions && styles.titleBesideActions]}>
        {title}
      </AppText>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACING.tiny,
  },
  side: {flex: 1, flexDirection: 'row', alignItems: 'center', minWidth: MIN_TARGET_SIZE},
  actions: {justifyContent: 'flex-end'},
  title: {maxWidth: '70%', textAlign: 'center'},
  // Leaves room for two actions on a 320 dp screen.
  titleBesideActions: {maxWidth: '44%'},
});
