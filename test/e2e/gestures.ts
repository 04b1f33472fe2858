import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;
const STEP_MS = 20;
/** A finger that lifts while moving starts a fling, and Chromium spends the next tap on stopping it. */
const REST_MS = 200;

type Gesture = { deltaX?: number; deltaY?: number; holdMs?: number; restMs?: number };

/** Puts a finger on the centre of `target`, holds it, moves it and lifts it. */
export async function performTouch(
  target: Locator,
  { deltaX = 0, deltaY = 0, holdMs = 0, restMs = REST_MS }: Gesture,
) {
  const page = target.page();
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const getTouchPoints = (fraction: number) => [
    { x: box.x + box.width / 2 + deltaX * fraction, y: box.y + box.height / 2 + deltaY * fraction },
  ];
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const touchPoints = getTouchPoints(step / STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    await page.waitForTimeout(STEP_MS);
  }
  await page.waitForTimeout(restMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
