import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. FlashList 2.3 throws when a layout event arrives
 * for an index that the list no longer has, so a cell drops the events that outlive it.
 */
export function ListCell({index, onLayout, ...viewProps}) {
  const currentOnLayout = useRef(null);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = null;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={event => currentOnLayout.current?.(event)} />;
}
