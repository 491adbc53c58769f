import AsyncStorage from '@react-native-async-storage/async-storage';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTenant} from '../../context/TenantContext';
import {notifyError} from '../../utils/notifications';
import {listSetupSteps} from './setupSteps';

/** Returns `{steps, hideSteps}`. `steps` is undefined while loading. Hiding is stored on the phone. */
export function useSetupSteps(dashboard) {
  const tenantContext = useTenant();
  const storageKey = `hiddenSetup/${tenantContext.tenant.id}/${tenantContext.userId}`;
  const [isHidden, setIsHidden] = useState(null);

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(value => setIsHidden(value !== null), notifyError);
  }, [storageKey]);

  const hideSteps = useCallback(() => {
    setIsHidden(true);
    AsyncStorage.setItem(storageKey, 'true').catch(notifyError);
  }, [storageKey]);

  const populatedTables = dashboard?.populatedTables;
  const steps = useMemo(() => {
    if (!populatedTables || isHidden === null) {
      return undefined;
    }
    return isHidden ? [] : listSetupSteps(tenantContext, populatedTables);
  }, [isHidden, populatedTables, tenantContext]);

  return {steps, hideSteps};
}
