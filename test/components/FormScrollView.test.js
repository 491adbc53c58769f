import {fireEvent, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform, ScrollView} from 'react-native';
import {FormScrollView} from '../../src/components/forms/FormScrollView';
import {TextBox} from '../../src/components/forms/TextBox';
import {renderThemed} from '../support/renderThemed';

/** Focuses an input 48 high at `inputTop`, shortens the viewport to 300 and returns the scrolls. */
function showKeyboard({inputTop, scrollOffset = 0}) {
  const inputRef = createRef();
  renderThemed(
    <FormScrollView testID="form">
      <TextBox ref={inputRef} label="Notes" />
    </FormScrollView>,
  );
  const {scrollTo} = screen.UNSAFE_getByType(ScrollView).instance;
  scrollTo.mockClear();
  inputRef.current.isFocused = () => true;
  inputRef.current.measureLayout = (parent, onMeasured) => onMeasured(0, inputTop, 358, 48);

  const form = screen.getByTestId('form');
  fireEvent.scroll(form, {nativeEvent: {contentOffset: {y: scrollOffset}}});
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  fireEvent(form, 'layout', {nativeEvent: {layout: {height: 300}}});
  return scrollTo.mock.calls;
}

test('does not scroll while the focused input stays visible', () => {
  expect(showKeyboard({inputTop: 500, scrollOffset: 400})).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('scrolls a covered input above the keyboard', () => {
    expect(showKeyboard({inputTop: 500})).toEqual([[{y: 272}]]);
  });
}
