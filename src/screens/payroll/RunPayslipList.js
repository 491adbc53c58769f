import {useNavigation} from '@react-navigation/native';
import {InitialsAvatar, RecordList} from '../../components';
import {usePayslipsQuery} from '../../services/api/payroll';
import {joinDetails} from '../../utils/text';
import {describePartPay, isPayslipEdited} from './describePayslip';
import {PayRow} from './PayRow';

const NO_PAYSLIPS = {
  icon: 'receipt-text-outline',
  title: 'Nobody is paid in this run',
  message: 'A run pays everyone who is employed in its period and has a base salary.',
};
const NO_PART_PAID_PAYSLIPS = {
  icon: 'check-circle-outline',
  title: 'Nobody is part-paid',
  message: 'People who join, leave or take unpaid leave in the period show here.',
};

export function RunPayslipList({run, isPartPaid, search, header}) {
  const navigation = useNavigation();
  const list = usePayslipsQuery({runId: run.id, isPartPaid, search});
  return (
    <RecordList
      list={list}
      header={header}
      isFiltered={Boolean(search)}
      emptyState={isPartPaid ? NO_PART_PAID_PAYSLIPS : NO_PAYSLIPS}
      renderRow={payslip => (
        <PayRow
          title={payslip.employeeName}
          subtitle={
            joinDetails(describePartPay(payslip), isPayslipEdited(payslip) && 'Edited') ||
            payslip.employeeTitle
          }
          leading={<InitialsAvatar name={payslip.employeeName} />}
          amount={payslip.net}
          hasChevron={false}
          onPress={() => navigation.navigate('PayslipDetail', {id: payslip.id})}
        />
      )}
    />
  );
}
