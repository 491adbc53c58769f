import {render, screen} from '@testing-library/react-native';
import {ListCell} from './ListCell';

const LAYOUT_EVENT = {nativeEvent: {layout: {width: 320, height: 52}}};

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={0} onLayout={onLayout} />);
  return {onLayout, sendLayoutEvent: screen.getByTestId('cell').props.onLayout};
}

test('reports its layout while it is mounted', () => {
  const {onLayout, sendLayoutEvent} = renderCell();

  sendLayoutEvent(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('drops a layout event that arrives after it has unmounted', () => {
  const {onLayout, sendLayoutEvent} = renderCell();
  screen.unmount();

  sendLayoutEvent(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});
