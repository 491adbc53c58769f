import {useState} from 'react';
import {
  FigureStrip,
  InitialsAvatar,
  ListRow,
  Page,
  RecordList,
  SearchInput,
  SegmentedTabs,
  StatusIndicator,
  TransferMenu,
  WriteButton,
} from '../../components';
import {MEMBER_STATUSES} from '../../config/memberStatuses';
import {useTenant} from '../../context/TenantContext';
import {useAssignableRolesQuery, useMembersQuery} from '../../services/api/members';
import {joinDetails} from '../../utils/text';
import {getMemberName} from './getMemberName';
import {InviteSheet} from './InviteSheet';
import {MemberDetailSheet} from './MemberDetailSheet';
import {SeatLimitNote} from './SeatLimitNote';

const STATUS_FILTER_OPTIONS = [
  {value: null, label: 'Everyone'},
  {value: 'invited', label: 'Invited'},
  {value: 'deactivated', label: 'Deactivated'},
];
const SECTION_TITLES = {active: 'Members', invited: 'Invites', deactivated: 'No longer members'};

const getSectionTitle = member => SECTION_TITLES[member.status];

function SeatSummary() {
  const {tenant} = useTenant();
  return (
    <>
      <FigureStrip
        figures={[
          {label: 'Seats used', value: tenant.seatsUsed},
          {label: 'Seats left', value: Math.max(tenant.seatLimit - tenant.seatsUsed, 0)},
          {label: 'Plan limit', value: tenant.seatLimit},
        ]}
      />
      <SeatLimitNote />
    </>
  );
}

/**
 * `route.params.isInviting` opens the invite form, for `inviteEmail` if given.
 * `createdRoleId` is handed back by RoleForm.
 */
export function MemberListScreen({navigation, route}) {
  const {hasPermission, userId} = useTenant();
  const canInvite = hasPermission('members:create');
  const [status, setStatus] = useState(null);
  const [search, setSearch] = useState('');
  const [isInviting, setIsInviting] = useState(canInvite && Boolean(route.params?.isInviting));
  const [selectedMember, setSelectedMember] = useState(null);
  const list = useMembersQuery({status, search});
  const rolesQuery = useAssignableRolesQuery();

  function closeInviteSheet() {
    setIsInviting(false);
    navigation.setParams({createdRoleId: undefined, inviteEmail: undefined});
  }

  function showCreatedInvite(invite) {
    closeInviteSheet();
    setSelectedMember(invite);
  }

  const renderRow = member => (
    <ListRow
      title={getMemberName(member)}
      subtitle={joinDetails(member.roleName, member.userId === userId && 'You')}
      leading={<InitialsAvatar name={getMemberName(member)} />}
      trailing={<StatusIndicator {...MEMBER_STATUSES[member.status]} />}
      showsFullText
      hasChevron={false}
      onPress={() => setSelectedMember(member)}
    />
  );

  return (
    <Page
      title="Users & invites"
      actions={<TransferMenu list={list} />}
      toolbar={
        <>
          <SearchInput label="Search by name or e-mail" onSearch={setSearch} />
          <SegmentedTabs options={STATUS_FILTER_OPTIONS} value={status} onChange={setStatus} />
        </>
      }
      footer={
        canInvite && (
          <WriteButton
            label="Invite someone"
            icon="plus"
            isOnlineOnly
            onPress={() => setIsInviting(true)}
          />
        )
      }>
      <RecordList
        key={status}
        list={list}
        header={!search && <SeatSummary />}
        renderRow={renderRow}
        getSectionTitle={getSectionTitle}
        isFiltered={Boolean(search)}
        emptyState={
          status === 'invited'
            ? {
                icon: 'email-outline',
                title: 'No invites waiting',
                message: canInvite && 'Invite a colleague to work with you here.',
              }
            : {icon: 'account-off-outline', title: 'Nobody is deactivated'}
        }
      />
      {isInviting && (
        <InviteSheet
          initialEmail={route.params?.inviteEmail}
          rolesQuery={rolesQuery}
          createdRoleId={route.params?.createdRoleId}
          onInvited={showCreatedInvite}
          onClose={closeInviteSheet}
        />
      )}
      {selectedMember && (
        <MemberDetailSheet
          member={list.data?.find(({id}) => id === selectedMember.id) ?? selectedMember}
          rolesQuery={rolesQuery}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Page>
  );
}
