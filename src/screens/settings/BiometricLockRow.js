import {useEffect, useState} from 'react';
import {LOCK_MESSAGES, SwitchRow} from '../../components';
import {useAppLock} from '../../context/AppLockContext';
import {usePlatformAdapters} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStore} from '../../hooks/useStore';
import {notifyProblem, notifySuccess} from '../../utils/notifications';

const UNAVAILABLE_SUBTITLES = {
  noSensor: 'Not available on this phone',
  notEnrolled: "Set it up in your phone's settings first",
};

export function BiometricLockRow() {
  const {biometrics} = usePlatformAdapters();
  const {store, enableLock, disableLock} = useAppLock();
  const {isEnabled, isActive} = useStore(store);
  const [availability, setAvailability] = useState('available');

  // The user can enrol in the phone's settings and come back.
  useEffect(() => {
    if (isActive) {
      biometrics.getAvailability().then(setAvailability);
    }
  }, [biometrics, isActive]);

  const [toggleLock] = useAsyncAction(async isOn => {
    const result = await (isOn ? enableLock() : disableLock());
    if (result === 'success') {
      notifySuccess(isOn ? 'Biometric lock is on' : 'Biometric lock is off');
    } else if (result !== 'cancelled') {
      notifyProblem(LOCK_MESSAGES[result]);
    }
  });

  return (
    <SwitchRow
      title="Biometric lock"
      subtitle={UNAVAILABLE_SUBTITLES[availability] ?? 'Ask each time you return'}
      icon="fingerprint"
      isOn={isEnabled}
      isDisabled={!isEnabled && availability !== 'available'}
      onChange={toggleLock}
    />
  );
}
