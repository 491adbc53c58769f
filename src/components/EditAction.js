import {useWriteBlockReason} from '../hooks/useWriteBlockReason';
import {TextAction} from './TextAction';

/** Edit at the top right of a detail screen. On a read-only plan it is disabled, and the banner says why. */
export function EditAction({onPress}) {
  return <TextAction label="Edit" onPress={onPress} isDisabled={Boolean(useWriteBlockReason())} />;
}
