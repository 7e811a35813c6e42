import { expect, type Page, test } from '@playwright/test';

/** Opens the preview on a seed from dev/seeds, with an optional fault from dev/standIns. */
export async function openSeed(page: Page, seedName: string, faultName?: string) {
  await page.goto(`/?seed=${seedName}${faultName ? `&fault=${faultName}` : ''}`);
}

/** Opens the workspace of the seed's first style. */
export async function openSeededStyle(page: Page, seedName: string, faultName?: string) {
  await openSeed(page, seedName, faultName);
  await page
    .getByRole('button', { name: /^(?!Menu).* Rev \d+$/ })
    .first()
    .tap();
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).tap();
}

export async function tapOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).tap();
}

export async function tapCheckbox(page: Page, name: string | RegExp) {
  await page.getByRole('checkbox', { name, exact: true }).tap();
}

export async function tapSwitch(page: Page, name: string) {
  await page.getByRole('switch', { name, exact: true }).tap();
}

export async function pickOption(page: Page, fieldLabel: string, optionLabel: string) {
  await page
    .getByRole('combobox', { name: fieldLabel, exact: true })
    .selectOption({ label: optionLabel });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
}

/** Replaces the text of each field, by label. */
export async function fillFields(page: Page, textsByLabel: Record<string, string | number>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(String(text));
  }
}

/** Taps a button that shares a file, and saves the resulting download. */
export async function downloadSharedFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    tapButton(page, buttonName),
  ]);
  const name = download.suggestedFilename();
  const path = test.info().outputPath(name);
  await download.saveAs(path);
  return { name, path };
}

/** From the style list to the editor of a new piece with a 10 mm allowance. */
export async function addStyleWithPiece(page: Page, styleName: string, pieceName: string) {
  await tapButton(page, 'New style');
  await fillFields(page, { 'Style name': styleName });
  await tapButton(page, 'Create style');
  await tapButton(page, 'Add piece');
  await fillFields(page, { 'Piece name': pieceName, 'Seam allowance (mm)': 10 });
  await tapButton(page, 'Create piece');
}

export async function runAudit(page: Page) {
  await openTab(page, 'Audit & Export');
  await tapButton(page, 'Run audit');
}

export async function openExampleInInches(page: Page) {
  await openSeed(page, 'example');
  await tapButton(page, 'Settings');
  await tapOption(page, 'inches');
  await tapButton(page, 'Back');
  await tapButton(page, 'Fitted dress block Rev 1');
}
