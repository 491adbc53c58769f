import {findRow} from './actions.mjs';

const STEP_COUNT = 10;
const STEP_DISTANCE = 15;

/** Drags the board card of `name` to the right with a finger. Returns the function that lifts the finger. */
export async function dragCard(page, name) {
  const card = findRow(page, name);
  await card.hover();
  const {x, y} = await card.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex += 1) {
    const point = {x: x + 30 + stepIndex * STEP_DISTANCE, y: y + 30};
    await sendTouch(stepIndex === 0 ? 'touchStart' : 'touchMove', [point]);
  }
  return () => sendTouch('touchEnd', []);
}
