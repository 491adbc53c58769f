import {screen} from '@testing-library/react-native';
import {WriteButton} from '../../src/components/WriteButton';
import {renderThemed} from '../support/renderThemed';

jest.mock('../../src/context/ServicesContext', () => ({useIsOnline: () => false}));

test('disables an online-only write while offline, and says why', () => {
  renderThemed(<WriteButton label="Create role" isOnlineOnly />);

  expect(screen.getByRole('button', {name: 'Create role'})).toBeDisabled();
  expect(screen.getByText('You need to be online for this.')).toBeOnTheScreen();
});

test('says that a running write waits for the connection', () => {
  renderThemed(<WriteButton label="Create role" isOnlineOnly isLoading />);

  expect(screen.getByText('Waiting for the connection…')).toBeOnTheScreen();
});
