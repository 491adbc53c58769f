import {AppText, ListRow, RowGroup, ScrollBody, ValueRow, WriteButton} from '../../components';
import {useCustomFieldsQuery} from '../../services/api/customFields';
import {StepHeading, StepPage} from './StepPage';

// The subtitle is an element so that a long list of columns is not cut short.
function ColumnsRow({title, columnsText}) {
  return (
    <ListRow
      title={title}
      subtitle={
        <AppText variant="detail" tone="secondary">
          {columnsText}
        </AppText>
      }
    />
  );
}

export function FileStep({flow, collection, definition}) {
  const customFields = useCustomFieldsQuery(collection).data ?? [];
  const describeColumns = (builtInColumns, isRequired) => {
    const fields = customFields.filter(
      field => !field.isArchived && field.isRequired === isRequired,
    );
    return [builtInColumns, ...fields.map(field => field.label)].join(', ');
  };

  return (
    <StepPage
      flow={flow}
      footer={
        <WriteButton
          label="Choose a file"
          icon="file-table-outline"
          isOnlineOnly
          isLoading={flow.isBusy}
          onPress={flow.pickFile}
        />
      }>
      <ScrollBody>
        <StepHeading
          stepNumber={1}
          title={`Bring in your ${definition.plural}`}
          message={`Choose a spreadsheet with one ${definition.singular} on each row. You'll see a preview before anything is saved.`}
        />
        <RowGroup
          title="Columns"
          footnote={[
            'Your headings can differ. You match them in the next step.',
            definition.columnsNote,
          ]
            .filter(Boolean)
            .join(' ')}>
          <ColumnsRow
            title="Required"
            columnsText={describeColumns(definition.requiredColumns, true)}
          />
          <ColumnsRow
            title="Optional"
            columnsText={describeColumns(definition.optionalColumns, false)}
          />
        </RowGroup>
        <RowGroup title="File">
          <ValueRow label="Format" value="Excel (.xlsx) or CSV" />
          <ValueRow label="Size" value="Up to 50,000 rows and 10 MB" />
        </RowGroup>
      </ScrollBody>
    </StepPage>
  );
}
