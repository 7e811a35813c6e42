import { test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import type { StyleTree } from '@app-types/style';
import { exportPdf, getDefaultPdfOptions } from '@services/export/pdf/exportPdf';
import type { PdfOptions } from '@services/export/pdf/pdfOptions';

import { loadFontFile } from '../../dev/scripts/fontFiles';

/** Exports `tree` without the browser, and returns the path of the file. */
export async function writePdfFile(tree: StyleTree, overrides?: Partial<PdfOptions>) {
  const file = await exportPdf(tree, { ...getDefaultPdfOptions(tree), ...overrides }, loadFontFile);
  const path = test.info().outputPath(file.name);
  await writeFile(path, file.content);
  return path;
}
