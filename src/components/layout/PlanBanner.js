import {useNavigation, useRoute} from '@react-navigation/native';
import {useOptionalTenant} from '../../context/TenantContext';
import {usePalette} from '../../theme';
import {formatCount} from '../../utils/text';
import {Banner} from './Banner';

/** These screens show the plan's status themselves, or are not about the active tenant. */
const ROUTES_WITHOUT_BANNER = [
  'Subscription',
  'TenantPicker',
  'CreateOrganisation',
  'CreateClient',
  'DeleteAccount',
];

function describePlanBanner({planStatus, planDaysLeft}) {
  if (planStatus === 'expired') {
    return {
      icon: 'lock-outline',
      tone: 'danger',
      message: 'Read-only. The plan has expired.',
    };
  }
  return {
    icon: 'clock-alert-outline',
    tone: 'warning',
    message: `The plan has ended. Read-only in ${formatCount(planDaysLeft, 'day')}.`,
  };
}

/** Says that the plan is in grace or has expired, and leads to Subscription for those who may see it. */
export function PlanBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const {tones} = usePalette();
  const {tenant, hasPermission} = useOptionalTenant() ?? {};
  if (!tenant || tenant.planStatus === 'active' || ROUTES_WITHOUT_BANNER.includes(route.name)) {
    return null;
  }
  const content = describePlanBanner(tenant);
  const action = hasPermission('subscription:view')
    ? {label: 'View plan', onPress: () => navigation.navigate('Subscription')}
    : undefined;
  return <Banner {...content} action={action} backgroundColor={tones[content.tone].tint} />;
}
