import {useState} from 'react';
import {notifyError} from '../../utils/notifications';
import {ActionRow} from '../ActionRow';
import {IconAction} from '../IconAction';
import {RowGroup} from '../RowGroup';
import {BottomSheet} from './BottomSheet';
import {ConfirmSheet} from './ConfirmSheet';

/**
 * The header's "more" button. Each of `actions` has the props of ActionRow, and falsy ones are
 * skipped. With `confirmation` (`{title, message, confirmLabel}`) an action asks first.
 */
export function OverflowMenu({actions}) {
  const [isOpen, setIsOpen] = useState(false);
  const [actionToConfirm, setActionToConfirm] = useState(null);
  const availableActions = actions.filter(Boolean);
  if (availableActions.length === 0) {
    return null;
  }

  async function selectAction(action) {
    setIsOpen(false);
    if (action.confirmation) {
      setActionToConfirm(action);
    } else {
      await action.onPress();
    }
  }

  return (
    <>
      <IconAction icon="dots-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title="Actions" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {availableActions.map(action => (
              <ActionRow
                key={action.label}
                {...action}
                onPress={() => selectAction(action).catch(notifyError)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
      {actionToConfirm && (
        <ConfirmSheet
          {...actionToConfirm.confirmation}
          isDestructive={Boolean(actionToConfirm.isDestructive)}
          onConfirm={actionToConfirm.onPress}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </>
  );
}
