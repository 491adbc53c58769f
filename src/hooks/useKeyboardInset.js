import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

/**
 * Returns `[inset, onLayout]`: the height that the keyboard covers of the view with `onLayout`,
 * which must start at the top of the window. Unlike KeyboardAvoidingView, it also counts a keyboard
 * that was open before the view mounted.
 */
export function useKeyboardInset() {
  const [viewHeight, setViewHeight] = useState(0);
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().screenY : null,
  );

  useEffect(() => {
    const handleShow = event => setKeyboardTop(event.endCoordinates.screenY);
    const handleHide = () => setKeyboardTop(null);
    const subscriptions = [
      // Android sends only the "Did" events.
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // With "Prefer Cross-Fade Transitions", iOS reports a top of 0 for a keyboard that is off screen.
  const inset = keyboardTop ? Math.max(0, viewHeight - keyboardTop) : 0;
  return [inset, event => setViewHeight(event.nativeEvent.layout.height)];
}
