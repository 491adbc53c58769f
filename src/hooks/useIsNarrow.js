import {useWindowDimensions} from 'react-native';

/** Whether the window has less room than `minWidth` points would give at the default text size. */
export function useIsNarrow(minWidth) {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidth;
}
