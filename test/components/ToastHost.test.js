import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {Footer} from '../../src/components/layout/Footer';
import {ToastHost} from '../../src/components/ToastHost';
import {renderThemed} from '../support/renderThemed';

function buildScreen({isFooterVisible}) {
  return (
    <>
      <Footer isVisible={isFooterVisible}>
        <Text>Save</Text>
      </Footer>
      <ToastHost />
    </>
  );
}

function renderWithFooter(height) {
  renderThemed(buildScreen({isFooterVisible: true}));
  fireEvent(screen.getByText('Save'), 'layout', {nativeEvent: {layout: {height}}});
}

test('keeps toasts above a tall footer', () => {
  renderWithFooter(140);

  expect(screen.getByTestId('toast-host')).toHaveStyle({paddingBottom: 140});
});

test('ignores the footer of a screen that another one covers', () => {
  renderWithFooter(140);

  screen.rerender(buildScreen({isFooterVisible: false}));

  expect(screen.getByTestId('toast-host')).toHaveStyle({paddingBottom: 72});
});
