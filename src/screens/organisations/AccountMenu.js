import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {OverflowMenu, SignOutSheet} from '../../components';
import {useOptionalTenant} from '../../context/TenantContext';

/** Stands in for Settings while the user has no active tenant. */
export function AccountMenu() {
  const navigation = useNavigation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (useOptionalTenant()) {
    return null;
  }
  return (
    <>
      <OverflowMenu
        actions={[
          {label: 'Sign out', icon: 'logout', isWrite: false, onPress: () => setIsSigningOut(true)},
          {
            label: 'Delete account',
            icon: 'account-remove-outline',
            isDestructive: true,
            isWrite: false,
            onPress: () => navigation.navigate('DeleteAccount'),
          },
        ]}
      />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
