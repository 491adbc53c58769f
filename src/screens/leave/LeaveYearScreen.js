import {useState} from 'react';
import {
  FallbackPage,
  ListRow,
  MessageState,
  Page,
  RowGroup,
  ScrollBody,
  WriteButton,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useLeaveYearsQuery} from '../../services/api/leaveBalances';
import {formatDayCount} from '../../utils/dayCounts';
import {joinDetails} from '../../utils/text';
import {LeaveYearPreviewFooter, LeaveYearPreviewList} from './LeaveYearPreview';
import {LeaveYearSheet} from './LeaveYearSheet';

function StartedYears({leaveYears}) {
  return (
    <RowGroup title="Started years">
      {leaveYears.map(({id, year, annualAllowance, carryOverCap, sickAllowance}) => (
        <ListRow
          key={id}
          title={String(year)}
          subtitle={joinDetails(
            `Carry-over cap ${carryOverCap}`,
            sickAllowance !== null && `${sickAllowance} sick`,
          )}
          trailing={formatDayCount(annualAllowance)}
        />
      ))}
    </RowGroup>
  );
}

export function LeaveYearScreen() {
  const {today} = useTenant();
  const query = useLeaveYearsQuery();
  const [isEditing, setIsEditing] = useState(false);
  const [proposal, setProposal] = useState(null);

  if (!query.data) {
    return <FallbackPage title="Leave year" query={query} />;
  }

  const leaveYears = query.data.items;
  const currentYear = Number(today.slice(0, 4));
  const startableYears = [currentYear, currentYear + 1].filter(
    year => year > (leaveYears[0]?.year ?? 0),
  );

  function showProposal(newProposal) {
    setIsEditing(false);
    setProposal(newProposal);
  }

  return (
    <Page
      title="Leave year"
      footer={
        proposal ? (
          <LeaveYearPreviewFooter
            {...proposal}
            onChange={() => setIsEditing(true)}
            onStarted={() => setProposal(null)}
          />
        ) : (
          <WriteButton
            label="Set allowances"
            isOnlineOnly
            disabledReason={
              startableYears.length === 0 ? `${currentYear + 1} has already been started.` : null
            }
            onPress={() => setIsEditing(true)}
          />
        )
      }>
      {proposal ? (
        <LeaveYearPreviewList {...proposal} />
      ) : (
        <ScrollBody onRefresh={query.refetch}>
          <MessageState
            icon="calendar-refresh-outline"
            title="Start a new leave year"
            message="Give everyone their yearly allowance and cap what they carry over. You'll see every new balance first."
          />
          <StartedYears leaveYears={leaveYears} />
        </ScrollBody>
      )}
      {isEditing && (
        <LeaveYearSheet
          years={startableYears}
          initialTerms={proposal?.terms ?? leaveYears[0]}
          onPreviewed={showProposal}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Page>
  );
}
