import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../e2e/support/chromium';

const ICON_SIZE = 1024;
const PRIMARY_COLOR = '#0369A1';

/** `scale` keeps the artwork inside each platform's mask. */
const ICONS = [
  { path: 'assets/icon.png', scale: 1, background: PRIMARY_COLOR },
  { path: 'assets/adaptive-icon.png', scale: 0.66, background: 'none' },
  { path: 'assets/monochrome-icon.png', scale: 0.66, background: 'none' },
  { path: 'assets/splash-icon.png', scale: 0.95, background: 'none' },
];

/** A half bodice around the origin that grows from its center line with `step`. */
function formatBodicePathData(step: number): string {
  const growth = 58 * step;
  const [neckX, neckY] = [-120 - 0.25 * growth, -235 - 1.2 * growth];
  const [shoulderX, shoulderY] = [50 + 1.15 * growth, -170 - 0.6 * growth];
  const [underarmX, underarmY] = [135 + 1.1 * growth, 55 - 0.72 * growth];
  return [
    `M-250 -130 Q${neckX - 10} -130 ${neckX} ${neckY}`,
    `L${shoulderX} ${shoulderY}`,
    `C${shoulderX - 35} ${shoulderY + 100} ${shoulderX - 30} ${underarmY - 10} ${underarmX} ${underarmY}`,
    `L${105 + 0.9 * growth} ${250 + growth} H-250 Z`,
  ].join(' ');
}

function formatIconSvg(scale: number, background: string): string {
  const outlines = [2, 1, 0].map(
    (step) =>
      `<path d="${formatBodicePathData(step)}" stroke-opacity="${1 - 0.24 * step}" fill-opacity="${step === 0 ? 0.22 : 0}"/>`,
  );
  return `<svg viewBox="-512 -512 1024 1024" style="position:fixed;inset:0;background:${background}">
    <g transform="scale(${scale})" fill="white" stroke="white" stroke-width="24" stroke-linejoin="round">${outlines.join('')}</g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { path, scale, background } of ICONS) {
    await page.setContent(formatIconSvg(scale, background));
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

generateIcons();
