import {fireEvent, render, screen} from '@testing-library/react-native';
import {Button, Text} from 'react-native';
import {ErrorBoundary} from '../../src/components/ErrorBoundary';

test('mounts the children again on retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let record = null;
  const RecordName = () => <Text>{record.name}</Text>;
  render(
    <ErrorBoundary renderFallback={retry => <Button title="Retry" onPress={retry} />}>
      <RecordName />
    </ErrorBoundary>,
  );
  record = {name: 'Ann'};

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByText('Ann')).toBeTruthy();
});
