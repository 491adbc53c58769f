import {act, renderHook} from '@testing-library/react-native';
import {useIsOnline, usePlatformAdapters} from '../../../context/ServicesContext';
import {useDownloadedFile} from './useDownloadedFile';
import {useTenantApi} from './useTenantApi';

jest.mock('../../../context/ServicesContext', () => ({
  useIsOnline: jest.fn(),
  usePlatformAdapters: jest.fn(),
}));
jest.mock('./useTenantApi', () => ({useTenantApi: jest.fn()}));

const FILE = {uri: 'file:///cache/Contract.pdf', name: 'Contract.pdf', mimeType: 'application/pdf'};

function renderDownload() {
  let resolveDownload;
  const download = new Promise(resolve => (resolveDownload = resolve));
  const deleteFile = jest.fn(async () => {});
  useIsOnline.mockReturnValue(true);
  usePlatformAdapters.mockReturnValue({fileStorage: {deleteFile}});
  useTenantApi.mockReturnValue({downloadFile: () => download});
  const hook = renderHook(() => useDownloadedFile({path: '/content', fileName: FILE.name}));
  return {...hook, deleteFile, finishDownload: () => act(async () => resolveDownload(FILE))};
}

test('deletes the file on unmount', async () => {
  const {deleteFile, finishDownload, unmount} = renderDownload();
  await finishDownload();

  await act(async () => unmount());

  expect(deleteFile).toHaveBeenCalledWith(FILE);
});

test('deletes a file that arrives after the unmount', async () => {
  const {deleteFile, finishDownload, unmount} = renderDownload();
  unmount();

  await finishDownload();

  expect(deleteFile).toHaveBeenCalledWith(FILE);
});

test('keeps a downloaded file when the connection is lost', async () => {
  const {deleteFile, finishDownload, rerender, result} = renderDownload();
  await finishDownload();

  useIsOnline.mockReturnValue(false);
  await act(async () => rerender());

  expect(result.current).toMatchObject({status: 'ready', data: FILE});
  expect(deleteFile).not.toHaveBeenCalled();
});
