import {useNavigation} from '@react-navigation/native';
import {ActionButton, MessageState, ScrollBody} from '../../components';
import {formatCount} from '../../utils/text';
import {StepPage} from './StepPage';

export function DoneStep({flow, definition}) {
  const navigation = useNavigation();
  const {rowCount, newRowCount} = flow.result;
  const skippedCount = rowCount - newRowCount;
  const skippedNote =
    skippedCount > 0 ? ` Skipped ${formatCount(skippedCount, 'row')} that you already had.` : '';
  return (
    <StepPage flow={flow} footer={<ActionButton label="Done" onPress={navigation.goBack} />}>
      <ScrollBody>
        <MessageState
          icon="check"
          title={`${formatCount(newRowCount, definition.singular, definition.plural)} imported`}
          message={`From ${flow.file.name}.${skippedNote}`}
        />
      </ScrollBody>
    </StepPage>
  );
}
