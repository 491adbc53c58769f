import {
  ActionButton,
  FigureStrip,
  RowGroup,
  ScrollBody,
  SwitchRow,
  WriteButton,
} from '../../components';
import {formatCount} from '../../utils/text';
import {PreviewRows} from './PreviewRows';
import {ProblemList} from './ProblemList';
import {StepHeading, StepPage} from './StepPage';

function describeOutcome({problemCount, newRowCount}) {
  if (problemCount > 0) {
    return {
      title: `${formatCount(problemCount, 'problem')} to fix`,
      message: 'Nothing has been imported. Fix these in your spreadsheet, then choose it again.',
    };
  }
  return newRowCount > 0
    ? {title: 'Ready to import', message: 'Check that the first rows look right.'}
    : {title: 'Nothing new to import', message: 'Every row in this file is already in Firmstead.'};
}

export function ReviewStep({flow, definition}) {
  const {result, options} = flow;
  const {rowCount, newRowCount, duplicateCount, problemCount} = result;
  const primaryAction =
    problemCount === 0 && newRowCount > 0
      ? {
          label: `Import ${formatCount(newRowCount, definition.singular, definition.plural)}`,
          onPress: flow.saveRows,
        }
      : {label: 'Choose another file', onPress: flow.pickFile};

  return (
    <StepPage
      flow={flow}
      footer={<WriteButton {...primaryAction} isOnlineOnly isLoading={flow.isBusy} />}>
      <ScrollBody>
        <StepHeading stepNumber={3} {...describeOutcome(result)} />
        <FigureStrip
          figures={[
            {label: 'Rows', value: rowCount},
            {label: 'Already here', value: duplicateCount, tone: 'warning'},
            {label: 'Problems', value: problemCount, tone: 'danger'},
          ]}
        />
        {duplicateCount > 0 && (
          <RowGroup>
            <SwitchRow
              title={`Skip ${formatCount(duplicateCount, 'row')} already here`}
              isDisabled={flow.isBusy}
              isOn={options.duplicates !== 'import'}
              onChange={isSkipping => flow.reviewFile({duplicates: isSkipping ? 'skip' : 'import'})}
            />
          </RowGroup>
        )}
        {problemCount > 0 ? <ProblemList result={result} /> : <PreviewRows result={result} />}
        <ActionButton label="Change the columns" variant="link" onPress={flow.returnToColumns} />
      </ScrollBody>
    </StepPage>
  );
}
