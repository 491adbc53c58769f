import {FallbackPage, ListRow, Page, RowGroup, ScrollBody} from '../../components';
import {MODULES} from '../../navigation/modules';
import {useCustomFieldsQuery} from '../../services/api/customFields';
import {FIELD_COLLECTIONS} from './fieldLabels';

const FIELD_MODULES = MODULES.filter(module => module.name in FIELD_COLLECTIONS);

function describeFields(fields, collection) {
  const activeFields = fields.filter(field => field.collection === collection && !field.isArchived);
  return activeFields.map(field => field.label).join(', ') || 'No custom fields';
}

export function CustomFieldModulesScreen({navigation}) {
  const query = useCustomFieldsQuery();
  if (!query.data) {
    return <FallbackPage title="Custom fields" query={query} />;
  }
  return (
    <Page title="Custom fields">
      <ScrollBody onRefresh={query.refetch}>
        <RowGroup footnote="Your own fields appear in forms, details, imports and exports. Everyone who can see a record sees its fields.">
          {FIELD_MODULES.map(({name, title, icon}) => (
            <ListRow
              key={name}
              title={title}
              subtitle={describeFields(query.data, name)}
              icon={icon}
              onPress={() => navigation.navigate('CustomFields', {collection: name})}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Page>
  );
}
