import {render} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import {fileViewer} from './fileViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

test('shows the file without trusting all certificates', () => {
  render(<fileViewer.PdfView uri="file:///cache/a.pdf" />);

  expect(Pdf.mock.lastCall[0]).toMatchObject({
    source: {uri: 'file:///cache/a.pdf'},
    trustAllCerts: false,
  });
});

test('reports a file that cannot be opened', () => {
  const onError = jest.fn();
  const error = new Error('Password required or incorrect password.');
  render(<fileViewer.PdfView uri="file:///cache/a.pdf" onError={onError} />);

  Pdf.mock.lastCall[0].onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
