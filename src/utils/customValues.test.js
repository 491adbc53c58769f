import {buildFormValues, parseFormValues, parseTypedNumber} from './customValues';

const FIELDS = [
  {id: 'code', type: 'text'},
  {id: 'rating', type: 'number'},
  {id: 'approved', type: 'boolean'},
];

test.each([
  ['2,55', 2.55],
  ['-3', -3],
  ['12 500', 12500],
  ['0,125', 0.125],
  ['1,250', null],
  ['1.23456', null],
  ['-', null],
  ['', null],
])('reads the typed number "%s" as %s', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test('keeps zero, "no" and leading zeros through a form', () => {
  const values = {code: '007', rating: 0, approved: false};

  expect(parseFormValues(FIELDS, buildFormValues(FIELDS, values))).toEqual(values);
});

test('sends an empty input as null', () => {
  expect(parseFormValues(FIELDS, buildFormValues(FIELDS))).toEqual({
    code: null,
    rating: null,
    approved: null,
  });
});
