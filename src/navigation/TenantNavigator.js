import {memo} from 'react';
import {useCustomFieldsQuery} from '../services/api/customFields';
import {useMemberDirectoryQuery} from '../services/api/directory';
import {useLeaveReferenceData} from '../services/api/leaveBalances';
import {RootStack} from './RootStack';
import {TENANT_SCREENS} from './tenantScreens';

/** Keeps what forms need in the cache, so that they work offline on first use. */
function ReferenceDataLoader() {
  useCustomFieldsQuery();
  useMemberDirectoryQuery();
  useLeaveReferenceData();
  return null;
}

function TenantNavigatorContent() {
  return (
    <>
      <ReferenceDataLoader />
      <RootStack screens={TENANT_SCREENS} />
    </>
  );
}

export const TenantNavigator = memo(TenantNavigatorContent);
