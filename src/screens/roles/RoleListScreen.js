import {InlineNote, ListRow, Page, RecordList, ToneBadge, WriteButton} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useRolesQuery} from '../../services/api/roles';
import {formatCount, joinDetails} from '../../utils/text';

function describeRole({system, permissions, memberCount}) {
  return joinDetails(
    memberCount === 0 ? 'No members' : formatCount(memberCount, 'member'),
    system ? 'Full access' : formatCount(Object.keys(permissions).length, 'module'),
  );
}

export function RoleListScreen({navigation}) {
  const {hasPermission, role: ownRole} = useTenant();
  const list = useRolesQuery();
  const canCreate = hasPermission('roles:create');

  return (
    <Page
      title="Roles"
      footer={
        canCreate && (
          <WriteButton
            label="New role"
            icon="plus"
            isOnlineOnly
            onPress={() => navigation.navigate('RoleTemplates')}
          />
        )
      }>
      <RecordList
        list={list}
        header={
          canCreate &&
          list.data?.length === 1 && (
            <InlineNote message="Add a role for each kind of job, so that people see only what they need." />
          )
        }
        renderRow={role => (
          <ListRow
            title={role.name}
            showsFullText
            subtitle={describeRole(role)}
            icon={role.system ? 'shield-lock-outline' : 'shield-account-outline'}
            trailing={role.id === ownRole.id && <ToneBadge label="Yours" />}
            onPress={() => navigation.navigate('RoleForm', {id: role.id})}
          />
        )}
        emptyState={{icon: 'shield-account-outline', title: 'No roles'}}
      />
    </Page>
  );
}
