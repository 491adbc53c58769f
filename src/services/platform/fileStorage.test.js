import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {fileStorage} from './fileStorage';

jest.mock('uuid', () => ({v4: () => 'key'}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {cp: jest.fn(), exists: jest.fn(), unlink: jest.fn()},
}));

const {config, fs} = ReactNativeBlobUtil;

const pickedFile = {uri: 'file:///cache/a%20b.pdf', name: 'a b.pdf', size: 9, mimeType: 'x/pdf'};
const download = {url: 'https://api.example.com/1', headers: {}, fileName: 'May/June.pdf'};

let paths;

function setContainer(container) {
  fs.dirs = {
    ApplicationSupportDir: Platform.select({ios: `${container}/Application Support`, android: ''}),
    DocumentDir: `${container}/files`,
    CacheDir: '/cache',
  };
}

/** Like the library, writes to the path whatever the outcome is. */
function mockFetch(createTask) {
  config.mockImplementation(({path}) => ({
    fetch() {
      paths.push(path);
      return createTask();
    },
  }));
}

function mockResponse(status, headers = {}) {
  mockFetch(async () => ({info: () => ({status, headers})}));
}

beforeEach(() => {
  paths = ['/cache/a b.pdf'];
  setContainer('/v1');
  fs.exists.mockImplementation(async target => paths.some(path => path.startsWith(target)));
  fs.cp.mockImplementation(async (source, target) => paths.push(target));
  fs.unlink.mockImplementation(async target => {
    paths = paths.filter(path => !path.startsWith(target));
  });
});

afterEach(() => jest.useRealTimers());

describe('uploads', () => {
  test('copies a picked file from its decoded path', async () => {
    await fileStorage.copyToAppStorage(pickedFile);

    expect(fs.cp).toHaveBeenLastCalledWith(
      '/cache/a b.pdf',
      Platform.select({ios: '/v1/Application Support/upload-key', android: '/v1/files/upload-key'}),
    );
  });

  test('finds a serialised file after the app container has moved', async () => {
    const json = JSON.stringify(await fileStorage.copyToAppStorage(pickedFile));
    setContainer('/v2');
    paths = paths.map(path => path.replace('/v1', '/v2'));

    expect(await fileStorage.createFormDataPart(JSON.parse(json))).toEqual({
      uri: Platform.select({
        ios: 'file:///v2/Application%20Support/upload-key',
        android: 'file:///v2/files/upload-key',
      }),
      name: 'a b.pdf',
      type: 'x/pdf',
    });
  });

  test('leaves no partial copy when storage is full', async () => {
    fs.cp.mockImplementation(async (source, target) => {
      paths.push(target);
      throw new Error('ENOSPC');
    });

    await expect(fileStorage.copyToAppStorage(pickedFile)).rejects.toThrow('ENOSPC');
    expect(paths).toEqual(['/cache/a b.pdf']);
  });

  test('creates a form part for a picked file', async () => {
    expect(await fileStorage.createFormDataPart(pickedFile)).toMatchObject({uri: pickedFile.uri});
  });

  test('refuses to create a form part for a missing file', async () => {
    paths = [];

    await expect(fileStorage.createFormDataPart(pickedFile)).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });

  test('deletes a stored file', async () => {
    await fileStorage.deleteFile(await fileStorage.copyToAppStorage(pickedFile));

    expect(paths).toEqual(['/cache/a b.pdf']);
  });

  test('ignores the deletion of a missing file', async () => {
    fs.unlink.mockRejectedValue(new Error('Failed to delete'));

    await expect(fileStorage.deleteFile({storageKey: 'missing'})).resolves.toBeUndefined();
  });
});

describe('downloads', () => {
  test.each(['Content-Type', 'content-type'])('returns the file and its %s', async headerName => {
    mockResponse(200, {[headerName]: 'text/csv; charset=utf-8'});

    expect(await fileStorage.downloadFile(download)).toEqual({
      uri: 'file:///cache/downloads/key/May_June.pdf',
      name: 'May/June.pdf',
      mimeType: 'text/csv',
    });
  });

  test('rejects with the status of a refusal and leaves no file', async () => {
    mockResponse(403);

    await expect(fileStorage.downloadFile(download)).rejects.toMatchObject({status: 403});
    expect(paths).toEqual(['/cache/a b.pdf']);
  });

  test('rejects without a status after a network failure and leaves no file', async () => {
    mockFetch(() => Promise.reject(new Error('Download interrupted.')));

    await expect(fileStorage.downloadFile(download)).rejects.not.toHaveProperty('status');
    expect(paths).toEqual(['/cache/a b.pdf']);
  });

  test('cancels a stalled download', async () => {
    jest.useFakeTimers();
    mockFetch(() => {
      let cancel;
      const task = new Promise((resolve, reject) => {
        cancel = () => reject(new Error('canceled'));
      });
      return Object.assign(task, {cancel});
    });

    const result = fileStorage.downloadFile(download);
    jest.runOnlyPendingTimers();

    await expect(result).rejects.toThrow('canceled');
  });

  test('deletes the downloads and nothing else', async () => {
    mockResponse(200);
    await fileStorage.downloadFile(download);

    await fileStorage.deleteDownloads();

    expect(paths).toEqual(['/cache/a b.pdf']);
  });
});
