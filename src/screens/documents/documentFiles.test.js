import {findFileProblem, getDownloadName} from './documentFiles';

const LIMIT_BYTES = 20 * 1024 ** 2;

test.each([
  ['a PDF of exactly 20 MB', {size: LIMIT_BYTES, mimeType: 'application/pdf'}],
  ['a 3 MB HEIC photo', {size: 3 * 1024 ** 2, mimeType: 'image/heic'}],
  ['a file of unknown size and type', {size: null, mimeType: 'application/octet-stream'}],
])('accepts %s', (_, file) => {
  expect(findFileProblem(file)).toBeUndefined();
});

test('refuses a file one byte over the limit', () => {
  expect(findFileProblem({size: LIMIT_BYTES + 1, mimeType: 'image/png'})).toBe(
    'This file is 20.1 MB. Choose one of 20 MB or less.',
  );
});

test('refuses an empty file', () => {
  expect(findFileProblem({size: 0, mimeType: 'image/png'})).toBe(
    'This file is empty. Choose another.',
  );
});

test('refuses an SVG image', () => {
  expect(findFileProblem({size: 10, mimeType: 'image/svg+xml'})).toMatch(/isn't a PDF/);
});

test.each([
  ['Contract', 'application/pdf', 'Contract.pdf'],
  ['Pass.JPEG', 'image/jpeg', 'Pass.JPEG'],
  ['Pass.pdf', 'image/png', 'Pass.pdf.png'],
])('downloads "%s" of type %s as "%s"', (fileName, contentType, expectedName) => {
  expect(getDownloadName({fileName, contentType})).toBe(expectedName);
});
