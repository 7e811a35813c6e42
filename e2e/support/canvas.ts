import type { Page } from '@playwright/test';

/** Where a pattern position appears in the window, from the drawing's own transform. */
export async function locateOnCanvas(page: Page, label: string, xMm: number, yMm: number) {
  const patternSpace = page
    .getByLabel(label, { exact: true })
    .locator('g[transform^="matrix"]')
    .last();
  return patternSpace.evaluate(
    (group: SVGGElement, position) => {
      const { x, y } = new DOMPoint(position.xMm, position.yMm).matrixTransform(
        group.getScreenCTM()!,
      );
      return { x, y };
    },
    { xMm, yMm },
  );
}

/** Waits until nothing covers the canvas, and taps a pattern position. */
export async function tapCanvasAt(page: Page, label: string, xMm: number, yMm: number) {
  await page.getByLabel(label, { exact: true }).hover({ trial: true });
  const { x, y } = await locateOnCanvas(page, label, xMm, yMm);
  await page.touchscreen.tap(x, y);
}

export async function measurePixelsPerMm(page: Page, label: string) {
  const origin = await locateOnCanvas(page, label, 0, 0);
  return (await locateOnCanvas(page, label, 1, 0)).x - origin.x;
}
