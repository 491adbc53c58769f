import {View} from 'react-native';
import {ActionButton, AppText, BrandMark} from '../../components';
import {createStylesHook, LAUNCH_MARK_SIZE, SPACING} from '../../theme';

/** Continues the native launch screen while stored data loads, and shows the `problem` when it cannot. */
export function LaunchScreen({problem, onRetry}) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <BrandMark size={LAUNCH_MARK_SIZE} />
      {Boolean(problem) && (
        <>
          <AppText role="alert" tone="secondary" style={styles.problem}>
            {problem}
          </AppText>
          <ActionButton label="Try again" variant="secondary" onPress={onRetry} />
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.section,
    padding: SPACING.page,
    backgroundColor: palette.card,
  },
  problem: {textAlign: 'center'},
}));
