import {useProfile} from '../context/UserSessionContext';
import {ONBOARDING_SCREENS} from '../screens/organisations';
import {SYNC_SCREENS} from '../screens/sync';
import {RootStack} from './RootStack';

const SCREENS = [...ONBOARDING_SCREENS, ...SYNC_SCREENS];

/** The screens of a user who has no active tenant. */
export function OnboardingNavigator() {
  const {memberships, invites} = useProfile();
  const initialRouteName =
    memberships.length + invites.length > 0 ? 'TenantPicker' : 'CreateOrganisation';
  return <RootStack key={initialRouteName} screens={SCREENS} initialRouteName={initialRouteName} />;
}
