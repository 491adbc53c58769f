import {useOptionalTenant} from '../../context/TenantContext';
import {usePalette} from '../../theme';
import {Banner} from './Banner';

export function PlanBanner() {
  const {tones} = usePalette();
  if (!useOptionalTenant()?.isReadOnly) {
    return null;
  }
  return (
    <Banner
      icon="lock-outline"
      message="The plan has expired, so everything is read-only."
      tone="danger"
      backgroundColor={tones.danger.tint}
    />
  );
}
