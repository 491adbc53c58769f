import {toFilePath, toFileUri, toSafeFileName} from './filePaths';

test.each([
  ['Contract (signed).pdf', 'Contract (signed).pdf'],
  ['Zoë 契約.pdf', 'Zoë 契約.pdf'],
  ['../../tokens', '_.._tokens'],
  ['..', 'file'],
  ['', 'file'],
  ['.pdf', 'file.pdf'],
  ['50% #1: a\\b?\n.pdf', '50_ _1_ a_b__.pdf'],
  ['half \ud83d.png', 'half _.png'],
])('converts the file name %j to %j', (fileName, expected) => {
  expect(toSafeFileName(fileName)).toBe(expected);
});

test('shortens a long file name and keeps its extension', () => {
  expect(toSafeFileName(`${'契'.repeat(300)}.pdf`)).toBe(`${'契'.repeat(80)}.pdf`);
});

test('percent-encodes a path as a URI', () => {
  expect(toFileUri('/Application Support/Zoë')).toBe('file:///Application%20Support/Zo%C3%AB');
});

test('decodes a URI to a path', () => {
  expect(toFilePath('file:///Application%20Support/Zo%C3%AB')).toBe('/Application Support/Zoë');
});
