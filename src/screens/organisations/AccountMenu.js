import {useState} from 'react';
import {OverflowMenu} from '../../components';
import {useOptionalTenant} from '../../context/TenantContext';
import {SignOutSheet} from '../auth/SignOutSheet';

/** Stands in for Settings while the user has no active tenant. */
export function AccountMenu() {
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (useOptionalTenant()) {
    return null;
  }
  return (
    <>
      <OverflowMenu
        actions={[
          {label: 'Sign out', icon: 'logout', isWrite: false, onPress: () => setIsSigningOut(true)},
        ]}
      />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
