import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useTenant} from '../context/TenantContext';
import {SPACING} from '../theme';
import {AppText} from './AppText';
import {Surface} from './Surface';
import {WriteButton} from './WriteButton';

/** For a member without an employee record. `purpose` completes "To …", as "check in" does. */
export function NoEmployeeRecordCard({purpose}) {
  const navigation = useNavigation();
  const canAddSelf = useTenant().hasPermission('employees:create');
  return (
    <Surface isPadded style={styles.card}>
      <View>
        <AppText variant="emphasis">You aren't listed as an employee</AppText>
        <AppText variant="detail" tone="secondary">
          {canAddSelf
            ? `To ${purpose}, add your own employee record first.`
            : `To ${purpose}, ask HR or an admin to add you with the e-mail address you sign in with.`}
        </AppText>
      </View>
      {canAddSelf && (
        <WriteButton
          label="Add me as an employee"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('EmployeeForm', {isSelf: true})}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.medium}});
