import {View} from 'react-native';
import {AppText, Surface} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useProjectProgress} from '../../services/api/projects';
import {createStylesHook, SPACING} from '../../theme';
import {formatCount} from '../../utils/text';

// The counts cover only the tasks in the member's scope, which is not the whole project's progress.
const SCOPE_PREFIXES = {own: 'Yours: ', team: 'Your team: ', all: ''};

function useScopePrefix() {
  return SCOPE_PREFIXES[useTenant().getScope('tasks')];
}

function getDonePercentage({taskCount, doneTaskCount}) {
  return Math.floor((100 * doneTaskCount) / taskCount);
}

function ProgressTrack({progress, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${getDonePercentage(progress)}%`}]} />
    </View>
  );
}

/** For a list row. Renders nothing without tasks. */
export function ProgressLine({project}) {
  const styles = useStyles();
  const progress = useProjectProgress(project);
  const scopePrefix = useScopePrefix();
  return (
    progress.taskCount > 0 && (
      <View style={styles.line}>
        <ProgressTrack progress={progress} style={styles.shortTrack} />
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
  const styles = useStyles();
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
        <ProgressTrack progress={progress} />
      </Surface>
    )
  );
}

const useStyles = createStylesHook(palette => ({
  track: {height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.track},
  shortTrack: {width: 72},
  fill: {height: '100%', borderRadius: 3, backgroundColor: palette.tones.accent.marker},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small, marginTop: SPACING.tiny},
  card: {gap: SPACING.small},
  figures: {flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between'},
}));
