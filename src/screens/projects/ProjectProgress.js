import {StyleSheet, View} from 'react-native';
import {AppText, FractionBar, Surface} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useProjectProgress} from '../../services/api/projects';
import {SPACING} from '../../theme';
import {formatCount} from '../../utils/text';

// The counts cover only the tasks in the member's scope, which is not the whole project's progress.
const SCOPE_PREFIXES = {own: 'Yours: ', team: 'Your team: ', all: ''};

function useScopePrefix() {
  return SCOPE_PREFIXES[useTenant().getScope('tasks')];
}

function getDonePercentage({taskCount, doneTaskCount}) {
  return Math.floor((100 * doneTaskCount) / taskCount);
}

/** For a list row. Renders nothing without tasks. */
export function ProgressLine({project}) {
  const progress = useProjectProgress(project);
  const scopePrefix = useScopePrefix();
  return (
    progress.taskCount > 0 && (
      <View style={styles.line}>
        <FractionBar fraction={getDonePercentage(progress) / 100} style={styles.shortBar} />
        <AppText variant="caption" tone="secondary">
          {scopePrefix}
          {progress.doneTaskCount} of {progress.taskCount} done
        </AppText>
      </View>
    )
  );
}

/** For the detail screen. Renders nothing without tasks. */
export function ProgressCard({project}) {
  const progress = useProjectProgress(project);
  const scopePrefix = useScopePrefix();
  return (
    progress.taskCount > 0 && (
      <Surface isPadded style={styles.card}>
        <View style={styles.figures}>
          <AppText variant="figure">{getDonePercentage(progress)}%</AppText>
          <AppText variant="detail" tone="secondary">
            {scopePrefix}
            {progress.doneTaskCount} of {formatCount(progress.taskCount, 'task')} done
          </AppText>
        </View>
        <FractionBar fraction={getDonePercentage(progress) / 100} />
      </Surface>
    )
  );
}

const styles = StyleSheet.create({
  shortBar: {width: 72},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small, marginTop: SPACING.tiny},
  card: {gap: SPACING.small},
  figures: {flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between'},
});
