import {
  ActionButton,
  ButtonRow,
  OptionRow,
  RowGroup,
  ScrollBody,
  WriteButton,
} from '../../components';
import {formatCalendarDate} from '../../utils/dates';
import {StepHeading, StepPage} from './StepPage';

const CONVENTION_DESCRIPTIONS = {
  dayFirst: 'The day comes first',
  monthFirst: 'The month comes first',
  period: 'A full stop marks decimals, a comma thousands',
  comma: 'A comma marks decimals, a full stop thousands',
};

function formatReading({name}, reading) {
  if (name === 'dateOrder') {
    return formatCalendarDate(reading, 'd MMMM yyyy');
  }
  const isWholeNumber = !reading.includes('.') && Number(reading) >= 1000;
  return `${reading} (${isWholeNumber ? 'in the thousands' : 'with decimals'})`;
}

export function QuestionsStep({flow}) {
  const {result, options} = flow;
  return (
    <StepPage
      flow={flow}
      footer={
        <ButtonRow>
          <ActionButton
            label="Columns"
            icon="chevron-left"
            variant="secondary"
            onPress={flow.returnToColumns}
          />
          <WriteButton
            label="Continue"
            isOnlineOnly
            isDisabled={result.questions.some(({name}) => !options[name])}
            isLoading={flow.isBusy}
            onPress={flow.reviewFile}
          />
        </ButtonRow>
      }>
      <ScrollBody>
        <StepHeading
          stepNumber={2}
          title="Which did you mean?"
          message="Some values can be read in two ways. Choose one to continue."
        />
        {result.questions.map(question => (
          <RowGroup
            key={question.name}
            title={`“${question.text}” in ${question.column}, row ${question.row}`}
            footnote="Your answer applies to all values like it.">
            {question.options.map(({value, reading}) => (
              <OptionRow
                key={value}
                option={{
                  value,
                  label: formatReading(question, reading),
                  description: CONVENTION_DESCRIPTIONS[value],
                }}
                isSelected={options[question.name] === value}
                onSelect={() => flow.changeOptions({[question.name]: value})}
              />
            ))}
          </RowGroup>
        ))}
      </ScrollBody>
    </StepPage>
  );
}
