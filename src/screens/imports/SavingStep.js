import {useState} from 'react';
import {View} from 'react-native';
import {AppText, FractionBar, MessageState, ScrollBody} from '../../components';
import {useImportProgress} from '../../services/api/imports';
import {createStylesHook, SPACING} from '../../theme';
import {groupDigits} from '../../utils/amounts';
import {formatCount} from '../../utils/text';
import {StepPage} from './StepPage';

/** The server reports 0 again once it has committed, just before its response arrives. */
function useSavedRowCount() {
  const reportedCount = useImportProgress()?.savedRowCount ?? 0;
  const [savedRowCount, setSavedRowCount] = useState(0);
  if (reportedCount > savedRowCount) {
    setSavedRowCount(reportedCount);
  }
  return savedRowCount;
}

export function SavingStep({flow, definition}) {
  const styles = useStyles();
  const savedRowCount = useSavedRowCount();
  const {newRowCount} = flow.result;
  const percentage = Math.round((100 * savedRowCount) / newRowCount);
  return (
    <StepPage flow={flow}>
      <ScrollBody>
        <MessageState
          icon="tray-arrow-down"
          title={`Importing ${formatCount(newRowCount, definition.singular, definition.plural)}`}
          message="Either every row is saved or none is."
        />
        <View style={styles.progress}>
          <FractionBar
            role="progressbar"
            aria-label="Import progress"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            fraction={percentage / 100}
            height={8}
            style={styles.bar}
          />
          <AppText variant="detail" tone="secondary" style={styles.count}>
            {savedRowCount > 0
              ? `${groupDigits(savedRowCount)} of ${groupDigits(newRowCount)}`
              : 'Sending and checking the file…'}
          </AppText>
        </View>
      </ScrollBody>
    </StepPage>
  );
}

const useStyles = createStylesHook(palette => ({
  progress: {gap: SPACING.small, marginTop: -SPACING.page, paddingHorizontal: SPACING.section},
  bar: {backgroundColor: palette.controlBorder},
  count: {textAlign: 'center', fontVariant: ['tabular-nums']},
}));
