import {createContext, useRef} from 'react';
import {Platform, ScrollView} from 'react-native';
import {SPACING} from '../../theme';

/** A ref to the text input that was focused last inside the nearest FormScrollView. */
export const FocusedInputContext = createContext(null);

/**
 * A ScrollView that keeps the focused TextBox visible when the keyboard shortens it.
 * Android's scroll view does that itself, and iOS's does not.
 */
export function FormScrollView(props) {
  const scrollViewRef = useRef(null);
  const focusedInputRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput({nativeEvent: {layout}}) {
    const scrollView = scrollViewRef.current;
    if (!focusedInputRef.current?.isFocused()) {
      return;
    }
    focusedInputRef.current.measureLayout(scrollView.getInnerViewRef(), (x, y, width, height) => {
      const minimumOffset = y + height + SPACING.section - layout.height;
      if (minimumOffset > scrollOffsetRef.current) {
        scrollView.scrollTo({y: minimumOffset});
      }
    });
  }

  function storeScrollOffset({nativeEvent: {contentOffset}}) {
    scrollOffsetRef.current = contentOffset.y;
  }

  return (
    <FocusedInputContext value={focusedInputRef}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        {...(Platform.OS === 'ios' && {
          // The number pads of iOS have no key that closes them.
          keyboardDismissMode: 'on-drag',
          onLayout: revealFocusedInput,
          onScroll: storeScrollOffset,
        })}
        {...props}
      />
    </FocusedInputContext>
  );
}
