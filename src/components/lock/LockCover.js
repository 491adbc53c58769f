import {StyleSheet, View} from 'react-native';
import {useIsContentHidden} from '../../context/AppLockContext';
import {LockScreen} from './LockScreen';

/**
 * Hides its children while the app is locked. They stay mounted, so typed text survives.
 * A sheet is in a window above the app's root, so each sheet needs a cover of its own.
 */
export function LockCover({children}) {
  const isHidden = useIsContentHidden();
  return (
    <>
      <View
        aria-hidden={isHidden}
        inert={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hiddenContent]}>
        {children}
      </View>
      {isHidden && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  // `display: 'none'` would remove the native views, and with them scroll positions and open modals.
  hiddenContent: {opacity: 0, pointerEvents: 'none'},
});
