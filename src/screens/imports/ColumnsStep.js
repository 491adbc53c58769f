import {useState} from 'react';
import {AppText, ChoiceSheet, ListRow, RowGroup, ScrollBody, WriteButton} from '../../components';
import {formatCount, joinDetails} from '../../utils/text';
import {DefaultValueGroup} from './DefaultValueGroup';
import {StepHeading, StepPage} from './StepPage';

const SKIP_OPTION = {value: null, label: "Don't import"};

function getColumnTitle({heading}, index) {
  return heading || `Column ${index + 1}`;
}

function findMappingProblem(fields, {mapping, defaults}) {
  const missingFields = fields.filter(
    ({field, isRequired}) => isRequired && !mapping.includes(field) && !defaults[field],
  );
  if (missingFields.length > 0) {
    const labels = missingFields.map(field => field.label).join(', ');
    return missingFields.every(field => field.acceptsDefault)
      ? `Fill in ${labels} under “Same for every row”.`
      : `Still needed: ${labels}. Match a column, or add one to your file and choose it again.`;
  }
  const refusedField = fields.find(
    ({field, isPermitted}) => !isPermitted && mapping.includes(field),
  );
  return refusedField && `Your role can't import ${refusedField.label}. Leave that column out.`;
}

function listFieldOptions(fields) {
  const options = fields
    .filter(field => field.isPermitted)
    .map(({field, label, isRequired}) => ({
      value: field,
      label,
      description: isRequired ? 'Required' : undefined,
    }));
  return [SKIP_OPTION, ...options];
}

export function ColumnsStep({flow}) {
  const {file, result, options} = flow;
  const [openIndex, setOpenIndex] = useState(null);

  // A field comes from one column, so choosing it here takes it from any other.
  function mapOpenColumn({value}) {
    const mapping = options.mapping.map(field => (field === value ? null : field));
    mapping[openIndex] = value;
    flow.changeOptions({mapping, defaults: {...options.defaults, [value]: undefined}});
  }

  function renderColumn(column, index) {
    const label = result.fields.find(({field}) => field === options.mapping[index])?.label;
    return (
      <ListRow
        key={index}
        title={getColumnTitle(column, index)}
        subtitle={
          <AppText variant="detail" tone="secondary" numberOfLines={1}>
            {column.sample || 'Empty'}
          </AppText>
        }
        trailing={
          <AppText variant={label ? 'emphasis' : 'body'} tone={label ? 'accent' : 'muted'}>
            {label ?? SKIP_OPTION.label}
          </AppText>
        }
        onPress={() => setOpenIndex(index)}
      />
    );
  }

  return (
    <StepPage
      flow={flow}
      footer={
        <WriteButton
          label="Continue"
          isOnlineOnly
          disabledReason={findMappingProblem(result.fields, options)}
          isLoading={flow.isBusy}
          onPress={flow.reviewFile}
        />
      }>
      <ScrollBody>
        <StepHeading
          stepNumber={2}
          title="Match the columns"
          message="Tap a column to change where it goes."
        />
        <RowGroup
          title="File"
          action={{label: 'Change', accessibilityLabel: 'Change the file', onPress: flow.pickFile}}>
          <ListRow
            icon="file-table-outline"
            title={file.name}
            subtitle={joinDetails(
              result.openSheet,
              formatCount(result.rowCount, 'row'),
              `headings on row ${result.headerRow}`,
            )}
          />
        </RowGroup>
        <DefaultValueGroup flow={flow} />
        <RowGroup title="Columns">{result.columns.map(renderColumn)}</RowGroup>
      </ScrollBody>
      {openIndex !== null && (
        <ChoiceSheet
          title={getColumnTitle(result.columns[openIndex], openIndex)}
          subtitle="Import this column as"
          options={listFieldOptions(result.fields)}
          value={options.mapping[openIndex]}
          onSelect={mapOpenColumn}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </StepPage>
  );
}
