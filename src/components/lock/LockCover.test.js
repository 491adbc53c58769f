import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, BackHandler, Platform, TextInput} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppLockProvider} from '../../context/AppLockContext';
import {useServices} from '../../context/ServicesContext';
import {LIGHT_THEME} from '../../theme/themes';
import {createStore} from '../../utils/createStore';
import {BottomSheet} from '../sheets/BottomSheet';
import {SheetWindow} from '../sheets/SheetWindow';

jest.mock('../../context/ServicesContext', () => ({
  useServices: jest.fn(),
  useIsOnline: () => true,
}));

const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

async function renderLockedSheet(onClose = jest.fn()) {
  AppState.currentState = 'background';
  useServices.mockReturnValue({
    authSession: {store: createStore({isRestored: true, userId: 'ann'})},
    platformAdapters: {
      biometrics: {authenticateUser: async () => 'success', setPreviewHidden() {}},
      secureStorage: {readSecret: async () => 'enabled'},
    },
  });
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <PaperProvider theme={LIGHT_THEME}>
        <AppLockProvider>
          <BottomSheet title="Salary" onClose={onClose}>
            <TextInput aria-label="Amount" />
          </BottomSheet>
        </AppLockProvider>
      </PaperProvider>
    </SafeAreaProvider>,
  );
  await screen.findByText('Firmstead is locked');
}

test("keeps a sheet's fields mounted but hidden", async () => {
  await renderLockedSheet();

  expect(screen.getByLabelText('Amount', {includeHiddenElements: true})).not.toBeVisible();
});

test('ignores a request to close a hidden sheet', async () => {
  const onClose = jest.fn();
  await renderLockedSheet(onClose);

  fireEvent(screen.UNSAFE_getByType(SheetWindow), 'requestClose');

  expect(onClose).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('leaves the app on the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await renderLockedSheet();

    await act(async () => addListener.mock.lastCall[1]());

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
