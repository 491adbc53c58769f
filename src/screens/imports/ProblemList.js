import {useState} from 'react';
import {AppText, ListRow, RowGroup, ShowMoreRow} from '../../components';
import {describeError} from '../../services/api/describeError';
import {groupDigits} from '../../utils/amounts';
import {joinDetails} from '../../utils/text';

const PAGE_SIZE = 50;

function describeProblem(problem, field) {
  if (problem.code === 'unknown_choice' && field.choiceLabels.length > 0) {
    return `Use one of: ${field.choiceLabels.join(', ')}.`;
  }
  return problem.code === 'invalid_format' && field?.type === 'email'
    ? "This isn't an e-mail address."
    : describeError(problem);
}

function ProblemRow({problem, field}) {
  return (
    <ListRow
      title={joinDetails(problem.row && `Row ${problem.row}`, problem.column || field?.label)}
      subtitle={
        <>
          {Boolean(problem.text) && (
            <AppText variant="detail" tone="secondary" numberOfLines={1}>
              “{problem.text}”
            </AppText>
          )}
          <AppText variant="detail" tone="danger">
            {describeProblem(problem, field)}
          </AppText>
        </>
      }
    />
  );
}

export function ProblemList({result: {problems, problemCount, fields}}) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const shownProblems = problems.slice(0, shownCount);
  const isPartial = shownProblems.length < problemCount;
  return (
    <RowGroup
      title="Problems"
      footnote={
        isPartial &&
        `The first ${groupDigits(shownProblems.length)} of ${groupDigits(problemCount)}.`
      }>
      {shownProblems.map(problem => (
        <ProblemRow
          key={`${problem.row}:${problem.field}`}
          problem={problem}
          field={fields.find(({field}) => field === problem.field)}
        />
      ))}
      {shownCount < problems.length && (
        <ShowMoreRow onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
    </RowGroup>
  );
}
