import type { Page } from '@playwright/test';

import type { InputFile } from '@app-types/files';

import { tapButton } from './actions';

/** Taps a button that opens the file picker, and picks `files`. */
export async function chooseFiles(page: Page, buttonName: string, ...files: InputFile[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(
    files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

export async function chooseFileForOpenStyle(page: Page, file: InputFile) {
  await tapButton(page, 'Style menu');
  await chooseFiles(page, 'Import rules or sizes', file);
}
