import {ONBOARDING_SCREENS} from '../screens/organisations';
import {SYNC_SCREENS} from '../screens/sync';
import {TASK_SCREENS} from '../screens/tasks';
import {TICKET_SCREENS} from '../screens/tickets';
import {useMemberDirectoryQuery} from '../services/api/directory';
import {MainTabs} from './MainTabs';
import {RootStack} from './RootStack';

const SCREENS = [
  {name: 'MainTabs', component: MainTabs},
  ...ONBOARDING_SCREENS,
  ...SYNC_SCREENS,
  ...TASK_SCREENS,
  ...TICKET_SCREENS,
];

/** Keeps what forms need in the cache, so that they work offline on first use. */
function ReferenceDataLoader() {
  useMemberDirectoryQuery();
  return null;
}

export function TenantNavigator() {
  return (
    <>
      <ReferenceDataLoader />
      <RootStack screens={SCREENS} />
    </>
  );
}
