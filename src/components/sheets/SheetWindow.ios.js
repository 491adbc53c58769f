import {useLayoutEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

/**
 * Covers the whole app while mounted. A Modal is a presented view controller, and UIKit can ignore
 * a presentation or dismissal that overlaps another, as when two sheets close in one render. The
 * empty modal that remains then blocks every touch. An overlay is a plain view of the window.
 */
export function SheetWindow({onRequestClose, children}) {
  // Otherwise typing would go on in the field below the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} onAccessibilityEscape={onRequestClose} style={styles.content}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
