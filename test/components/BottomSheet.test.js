import {fireEvent, screen} from '@testing-library/react-native';
import {Keyboard, Modal, Platform} from 'react-native';
import {BottomSheet} from '../../src/components/sheets/BottomSheet';
import {renderThemed} from '../support/renderThemed';

function renderNestedSheets() {
  const handlers = {onOuterClose: jest.fn(), onInnerClose: jest.fn()};
  renderThemed(
    <BottomSheet title="Outer" onClose={handlers.onOuterClose}>
      <BottomSheet title="Inner" onClose={handlers.onInnerClose} />
    </BottomSheet>,
  );
  return handlers;
}

// Android's back button, and VoiceOver's escape gesture.
const CLOSE_EVENT = Platform.OS === 'android' ? 'requestClose' : 'accessibilityEscape';

test("closes only the top sheet on the system's request", () => {
  const {onOuterClose, onInnerClose} = renderNestedSheets();

  fireEvent(screen.getByText('Inner'), CLOSE_EVENT);

  expect(onInnerClose).toHaveBeenCalledTimes(1);
  expect(onOuterClose).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('presents no view controller', () => {
    renderNestedSheets();

    expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  });

  test('closes the keyboard of the screen below', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    renderThemed(<BottomSheet title="Filter" onClose={jest.fn()} />);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
}
