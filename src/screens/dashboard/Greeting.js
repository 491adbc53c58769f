import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useProfile} from '../../context/UserSessionContext';
import {useCurrentMinute} from '../../hooks/useCurrentMinute';
import {SPACING} from '../../theme';
import {formatCalendarDate, getTenantTime} from '../../utils/dates';

function getPartOfDay(time) {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function Greeting() {
  const {tenant, today} = useTenant();
  const [firstName] = useProfile().user.displayName.split(' ');
  const partOfDay = getPartOfDay(getTenantTime(tenant, useCurrentMinute()));
  return (
    <View style={styles.greeting}>
      <AppText role="heading" variant="heading" numberOfLines={2}>
        Good {partOfDay}, {firstName}
      </AppText>
      <AppText variant="detail" tone="secondary">
        {formatCalendarDate(today, 'EEEE, d MMMM')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({greeting: {paddingHorizontal: SPACING.tiny}});
