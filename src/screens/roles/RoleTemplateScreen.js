import {FallbackPage, ListRow, Page, RowGroup, ScrollBody} from '../../components';
import {EXCEEDS_OWN_ACCESS} from '../../config/grantLabels';
import {useTenant} from '../../context/TenantContext';
import {useRoleOptionsQuery} from '../../services/api/roles';
import {holdsGrants} from './grants';

const TEMPLATE_ICONS = {
  'HR manager': 'account-group-outline',
  Manager: 'briefcase-outline',
  Employee: 'account-outline',
  Accountant: 'book-open-outline',
};

/** The first step of a new role. `route.params` are passed on to RoleForm. */
export function RoleTemplateScreen({navigation, route}) {
  const {role: editorRole} = useTenant();
  const query = useRoleOptionsQuery();
  if (!query.data) {
    return <FallbackPage title="New role" query={query} />;
  }
  const openForm = templateName => navigation.replace('RoleForm', {...route.params, templateName});

  return (
    <Page title="New role">
      <ScrollBody>
        <RowGroup title="Start from a template" footnote="You can change anything before you save.">
          {query.data.templates.map(template => {
            const isHeld = holdsGrants(editorRole, template);
            return (
              <ListRow
                key={template.name}
                title={template.name}
                titleTone={isHeld ? 'primary' : 'muted'}
                subtitle={isHeld ? template.description : EXCEEDS_OWN_ACCESS}
                icon={TEMPLATE_ICONS[template.name]}
                onPress={isHeld ? () => openForm(template.name) : undefined}
              />
            );
          })}
        </RowGroup>
        <RowGroup>
          <ListRow
            title="Start from scratch"
            subtitle="No access until you tick it"
            icon="checkbox-blank-outline"
            onPress={() => openForm()}
          />
        </RowGroup>
      </ScrollBody>
    </Page>
  );
}
