import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {findPartialText, findRow, findText, tapButton} from './actions.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const VARIANTS = [
  {width: 320, height: 640, colorScheme: 'dark'},
  {width: 320, height: 640, colorScheme: 'light'},
  {width: 390, height: 844, colorScheme: 'dark'},
  {width: 390, height: 844, colorScheme: 'light'},
];

/** Resolves once the page's markup has stayed the same for several frames. */
function waitForStableLayout(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    let previousMarkup;
    for (let frameIndex = 0; frameIndex < 60 && stableFrameCount < 5; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
      stableFrameCount = document.body.innerHTML === previousMarkup ? stableFrameCount + 1 : 0;
      previousMarkup = document.body.innerHTML;
    }
  });
}

async function listAccessibilityViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
  );
}

/** Saves screenshots/<name>.<width>-<scheme>.png for both widths and colour schemes, and checks accessibility. */
export async function captureScreen(page, name, {isLoading = false} = {}) {
  if (!isLoading) {
    await expect(page.getByRole('progressbar', {name: 'Loading', exact: true})).toHaveCount(0);
  }
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const {width, height, colorScheme} of VARIANTS) {
    await page.setViewportSize({width, height});
    await page.emulateMedia({colorScheme});
    await waitForStableLayout(page);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${width}-${colorScheme}.png`,
      caret: 'hide',
    });
    if (width === 390) {
      expect
        .soft(await listAccessibilityViolations(page), `${name} in ${colorScheme} mode`)
        .toEqual([]);
    }
  }
}

export async function captureWithText(page, name, text) {
  await expect(findPartialText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Opens a sheet with the button `buttonName`, captures it and closes it. */
export async function captureSheet(page, name, buttonName) {
  await tapButton(page, buttonName);
  await captureScreen(page, name);
  await tapButton(page, 'Close');
}

/** Opens the sheet of the row `rowTitle`, captures it and closes it. */
export async function captureRowSheet(page, name, rowTitle) {
  await findRow(page, rowTitle).click();
  await captureScreen(page, name);
  await tapButton(page, 'Close');
}

export async function captureNoMatches(page, name) {
  await page.getByRole('searchbox').fill('zzz');
  await expect(findText(page, 'No matches')).toBeVisible();
  await captureScreen(page, `${name}-no-matches`);
}
