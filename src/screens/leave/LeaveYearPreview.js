import {useState} from 'react';
import {
  ActionButton,
  ButtonRow,
  ConfirmSheet,
  FigureStrip,
  InitialsAvatar,
  InlineNote,
  ListRow,
  RecordList,
  WriteButton,
} from '../../components';
import {useLeaveBalanceWrites} from '../../services/api/leaveBalances';
import {formatBalanceChange, formatDayCount, formatSignedNumber} from '../../utils/dayCounts';
import {notifySuccess} from '../../utils/notifications';
import {formatCount, joinDetails} from '../../utils/text';

const renderRow = ({employeeName, balance, balanceAfter, expiredDays}) => (
  <ListRow
    leading={<InitialsAvatar name={employeeName} />}
    title={employeeName}
    subtitle={joinDetails(
      expiredDays > 0 && `Loses ${formatDayCount(expiredDays)}`,
      balance.sick !== balanceAfter.sick &&
        `Sick ${formatSignedNumber(balance.sick)} → ${balanceAfter.sick}`,
    )}
    trailing={formatBalanceChange(balance.annual, balanceAfter.annual)}
  />
);

export function LeaveYearPreviewList({terms, preview}) {
  return (
    <RecordList
      list={{status: 'ready', data: preview.items}}
      getKey={item => item.employeeId}
      getSectionTitle={() => 'Annual leave, before and after'}
      renderRow={renderRow}
      header={
        <>
          <InlineNote message={`This is a preview of ${preview.year}. Nothing has changed yet.`} />
          <FigureStrip
            figures={[
              {label: 'Employees', value: preview.employeeCount},
              {label: 'Allowance', value: terms.annualAllowance},
              {label: 'Days lost', value: preview.expiredDays, tone: 'warning'},
            ]}
          />
        </>
      }
      emptyState={{icon: 'account-group-outline', title: 'No employees yet'}}
    />
  );
}

export function LeaveYearPreviewFooter({terms, preview, onChange, onStarted}) {
  const {startLeaveYear} = useLeaveBalanceWrites();
  const [isConfirming, setIsConfirming] = useState(false);

  async function startYear() {
    await startLeaveYear(terms);
    notifySuccess(`Leave year ${terms.year} started`);
    onStarted();
  }

  return (
    <>
      <ButtonRow>
        <ActionButton label="Change" variant="secondary" onPress={onChange} />
        <WriteButton
          label={`Start ${terms.year}`}
          isOnlineOnly
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          title={`Start leave year ${terms.year}?`}
          message={`This changes the balances of ${formatCount(preview.employeeCount, 'employee')} now. It can be done once, and can't be undone.`}
          confirmLabel="Start year"
          isDestructive={false}
          onConfirm={startYear}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
