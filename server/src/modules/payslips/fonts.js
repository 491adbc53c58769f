import {createRequire} from 'node:module';
import {openSync} from 'fontkit';

const {resolve} = createRequire(import.meta.url);

const DEJAVU_FILES = {
  regular: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  bold: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
};
// This one file holds the whole font, despite its name. pdfkit cannot embed the WOFF2 version.
const UNIFONT_FILE = '@fontsource/unifont/files/unifont-latin-400-normal.woff';

const fontsByWeight = {};

export function isCoveredByDejaVu(text, weight) {
  const font = (fontsByWeight[weight] ??= openSync(resolve(DEJAVU_FILES[weight])));
  return [...text].every(character => font.hasGlyphForCodePoint(character.codePointAt(0)));
}

/** DejaVu Sans where it has every character of `text`, else Unifont, which adds Chinese, Japanese and Korean. */
export function getFontPath(text, weight) {
  return resolve(isCoveredByDejaVu(text, weight) ? DEJAVU_FILES[weight] : UNIFONT_FILE);
}
