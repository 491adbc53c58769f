import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {FigureStrip, SectionTitle} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {formatSignedNumber} from '../../utils/dayCounts';
import {hasAccessToEmployee} from './hasAccessToEmployee';

/** The balance is null outside the member's leave scope. */
export function LeaveSection({employee}) {
  const navigation = useNavigation();
  const canOpen = hasAccessToEmployee(useTenant(), 'leave:view', employee);
  const {leaveBalance} = employee;
  if (!leaveBalance) {
    return null;
  }

  const openBalance = () =>
    navigation.navigate('LeaveBalance', {employeeId: employee.id, employeeName: employee.fullName});
  const buildFigure = (label, dayCount) => ({
    label,
    value: formatSignedNumber(dayCount),
    tone: dayCount < 0 ? 'danger' : undefined,
    onPress: canOpen ? openBalance : undefined,
  });

  return (
    <View>
      <SectionTitle
        title="Leave balance"
        action={
          canOpen && {label: 'History', accessibilityLabel: 'Leave history', onPress: openBalance}
        }
      />
      <FigureStrip
        figures={[
          buildFigure('Annual left', leaveBalance.annual),
          buildFigure('Sick left', leaveBalance.sick),
        ]}
      />
    </View>
  );
}
