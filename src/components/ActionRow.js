import {useWriteBlockReason} from '../hooks/useWriteBlockReason';
import {ListRow} from './ListRow';

/** A row that runs an action. Unless `isWrite` is false, it is disabled with the reason as WriteButton is. */
export function ActionRow({
  label,
  icon,
  onPress,
  isDestructive,
  isWrite = true,
  isOnlineOnly,
  allowsExpiredPlan,
  disabledReason,
}) {
  const reason =
    useWriteBlockReason({isOnlineOnly, allowsExpiredPlan: allowsExpiredPlan || !isWrite}) ??
    disabledReason;
  const tone = isDestructive ? 'danger' : 'primary';
  return (
    <ListRow
      title={label}
      titleTone={reason ? 'muted' : tone}
      subtitle={reason}
      icon={icon}
      hasChevron={false}
      isDisabled={Boolean(reason)}
      onPress={onPress}
    />
  );
}
