import {View} from 'react-native';
import {Glyph} from './Glyph';

export const PENDING_LABEL = 'Waiting to sync';

/** Marks a row whose record has `isPending`. */
export function SyncMarker() {
  return (
    <View accessible role="img" aria-label={PENDING_LABEL}>
      <Glyph name="cloud-upload-outline" size={18} tone="muted" />
    </View>
  );
}
