import {act, renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard} from 'react-native';
import {useKeyboardInset} from '../../src/hooks/useKeyboardInset';

function emitKeyboardEvent(eventName, screenY) {
  act(() => DeviceEventEmitter.emit(eventName, {endCoordinates: {screenY}}));
}

/** Mounts a view 800 high, and returns the function that reads its inset. */
function mountView() {
  const {result} = renderHook(useKeyboardInset);
  act(() => result.current[1]({nativeEvent: {layout: {height: 800}}}));
  return () => result.current[0];
}

// The Keyboard module loads lazily, and tracks the keyboard only from then on.
beforeAll(() => {
  Keyboard.isVisible();
});
afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('is the covered height once the keyboard shows', () => {
  const getInset = mountView();

  emitKeyboardEvent('keyboardDidShow', 500);

  expect(getInset()).toBe(300);
});

test('counts a keyboard that was open before the view mounted', () => {
  emitKeyboardEvent('keyboardDidShow', 500);

  expect(mountView()()).toBe(300);
});

test('is 0 once a keyboard that was closing at mount has closed', () => {
  emitKeyboardEvent('keyboardDidShow', 500);
  emitKeyboardEvent('keyboardWillHide');
  const getInset = mountView();

  emitKeyboardEvent('keyboardDidHide');

  expect(getInset()).toBe(0);
});
