import {useNavigation} from '@react-navigation/native';
import {InlineNote} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {describeError} from '../../services/api/describeError';
import {hasFreeSeat} from '../../utils/planStatus';

/** Renders nothing while a seat is free. `onNavigate` runs before Subscription opens. */
export function SeatLimitNote({onNavigate}) {
  const navigation = useNavigation();
  const {tenant, hasPermission} = useTenant();
  if (hasFreeSeat(tenant)) {
    return null;
  }

  function openSubscription() {
    onNavigate?.();
    navigation.navigate('Subscription');
  }

  return (
    <InlineNote
      tone="warning"
      message={describeError({code: 'seat_limit_reached'})}
      action={
        hasPermission('subscription:view') && {label: 'View plans', onPress: openSubscription}
      }
    />
  );
}
