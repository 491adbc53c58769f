import {findRow} from './actions.mjs';

const STEP_COUNT = 10;
const STEPS = {right: {x: 15, y: 0}, up: {x: 3, y: -15}};

/** Drags the board card of `name` with a finger, "right" or "up". Returns the function that lifts the finger. */
export async function dragCard(page, name, direction = 'right') {
  const step = STEPS[direction];
  const card = findRow(page, name);
  await card.hover();
  const {x, y} = await card.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex += 1) {
    const point = {x: x + 30 + stepIndex * step.x, y: y + 30 + stepIndex * step.y};
    await sendTouch(stepIndex === 0 ? 'touchStart' : 'touchMove', [point]);
  }
  return () => sendTouch('touchEnd', []);
}
