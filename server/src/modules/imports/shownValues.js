// read-excel-file reads a formula's error as an empty cell and ignores number formats. This file
// rewrites such cells as text cells that hold what a spreadsheet shows.
import {strFromU8, strToU8} from 'fflate';

const STYLES_PATH = 'xl/styles.xml';
const SHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
const CELL_PATTERN = /<c ([^>]*)(?<!\/)>(.*?)<\/c>/gs;
const MISSING_RESULT = '#N/A';

// Zeros and literal text only, as in 000, 00000\-0000 and "AS-"0000. The text is XML-escaped.
const FORMAT_TOKEN_PATTERN = /&quot;(.*?)&quot;|\\(.)|([-+() ])|0/g;

/** Some programs write each element with a namespace prefix, as in `<x:c>`. */
function readUnprefixedXml(bytes = new Uint8Array()) {
  return strFromU8(bytes).replace(/(<\/?)\w+:/g, '$1');
}

function getAttribute(tag, name) {
  return tag.match(new RegExp(`(?:^|\\s)${name}="([^"]*)"`))?.[1];
}

/** Returns the format's literal texts, with null for each digit, or undefined unless it pads with zeros. */
function parsePaddingFormat(formatCode = '') {
  const tokens = [...formatCode.matchAll(FORMAT_TOKEN_PATTERN)].map(
    ([, quoted, escaped, plain]) => quoted ?? escaped ?? plain ?? null,
  );
  const isPadding =
    formatCode.replace(FORMAT_TOKEN_PATTERN, '') === '' &&
    tokens.filter(token => token === null).length > 1;
  return isPadding ? tokens : undefined;
}

/** Returns the result of `parsePaddingFormat` for each cell style, by its index. */
function listPaddingFormats(stylesXml) {
  const formatCodes = new Map(
    (stylesXml.match(/<numFmt [^>]*>/g) ?? []).map(tag => [
      getAttribute(tag, 'numFmtId'),
      getAttribute(tag, 'formatCode'),
    ]),
  );
  const styleTags = stylesXml.match(/<cellXfs.*?<\/cellXfs>/s)?.[0].match(/<xf\b[^>]*>/g) ?? [];
  return styleTags.map(tag => parsePaddingFormat(formatCodes.get(getAttribute(tag, 'numFmtId'))));
}

/** Digits fill the format from the right, and its first position takes any surplus. */
function applyPaddingFormat(digits, tokens) {
  const positionCount = tokens.filter(token => token === null).length;
  const padded = digits.padStart(positionCount, '0');
  const parts = [padded.slice(0, 1 - positionCount), ...padded.slice(1 - positionCount)];
  return tokens.map(token => token ?? parts.shift()).join('');
}

/** Returns undefined for a cell that read-excel-file reads correctly. */
function findShownText(attributes, content, paddingFormats) {
  const type = attributes.match(/\bt="(\w+)"/)?.[1] ?? 'n';
  const value = content.match(/<v\b[^>]*>([^<]*)/)?.[1];
  if (type === 'e') {
    return value || MISSING_RESULT;
  }
  if (type !== 'n') {
    return undefined;
  }
  // A program that does not calculate saves a formula without its result.
  if (!value) {
    return /<f\b/.test(content) ? MISSING_RESULT : undefined;
  }
  const format = paddingFormats[attributes.match(/\bs="(\d+)"/)?.[1]];
  return format && /^\d+$/.test(value) ? applyPaddingFormat(value, format) : undefined;
}

function rewriteSheet(sheetXml, paddingFormats) {
  return sheetXml.replace(CELL_PATTERN, (cell, attributes, content) => {
    const text = findShownText(attributes, content, paddingFormats);
    return text ? `<c ${attributes.replace(/\bt="\w+"/, '')} t="str"><v>${text}</v></c>` : cell;
  });
}

/** `entries` holds the bytes of each file of a workbook by its path, and so does the result. */
export function rewriteShownValues(entries) {
  const paddingFormats = listPaddingFormats(readUnprefixedXml(entries[STYLES_PATH]));
  return Object.fromEntries(
    Object.entries(entries).map(([path, bytes]) => [
      path,
      SHEET_PATH_PATTERN.test(path)
        ? strToU8(rewriteSheet(readUnprefixedXml(bytes), paddingFormats))
        : bytes,
    ]),
  );
}
