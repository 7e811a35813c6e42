import type { Locator, Page } from '@playwright/test';

type TouchPoint = { x: number; y: number };
type TouchStroke = readonly [start: TouchPoint, end: TouchPoint];

const MOVE_EVENT_COUNT = 12;
const HOLD_DURATION_MS = 150;

export async function getCenter(locator: Locator) {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one finger along each stroke at once. `beforeRelease` runs while they are still down. */
export async function dragTouches(
  page: Page,
  strokes: readonly TouchStroke[],
  beforeRelease?: () => Promise<unknown>,
) {
  const session = await page.context().newCDPSession(page);
  function getTouchPoints(fraction: number) {
    return strokes.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  }

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(HOLD_DURATION_MS);
  for (let index = 1; index <= MOVE_EVENT_COUNT; index += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(index / MOVE_EVENT_COUNT),
    });
  }
  await page.waitForTimeout(HOLD_DURATION_MS);
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Spreads two fingers from 60 to 180 pixels apart. */
export async function pinchOpen(
  page: Page,
  { x, y }: TouchPoint,
  beforeRelease?: () => Promise<unknown>,
) {
  const strokes = [-1, 1].map((sign): TouchStroke => [
    { x: x + sign * 30, y },
    { x: x + sign * 90, y },
  ]);
  await dragTouches(page, strokes, beforeRelease);
}
