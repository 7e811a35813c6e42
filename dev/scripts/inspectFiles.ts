import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { OutputFile, PickedFile } from '@app-types/files';
import type { StyleTree } from '@app-types/style';
import { auditStyle } from '@services/audit/auditStyle';
import { computeSeamLengths } from '@services/checks/seamLengths';
import { DEFAULT_DXF_OPTIONS, exportDxf } from '@services/export/dxf/exportDxf';
import { formatFileStem } from '@services/export/fileNames';
import { exportNestSvg } from '@services/export/nestSvg';
import { exportPdf, getDefaultPdfOptions } from '@services/export/pdf/exportPdf';
import { exportRulesCsv } from '@services/export/rulesCsv';
import { computePerimeterMm } from '@services/grading/perimeter';
import { readPickedFiles } from '@services/import/source/pickedFiles';
import { createStyleFile } from '@services/styleFile/styleFile';
import { UserError } from '@services/validation/userError';
import { roundToDecimals } from '@utils/numbers';
import { runTaskSync } from '@utils/task';

import { loadFontFile } from './fontFiles';
import { importWithDefaults } from './importWithDefaults';

const EXPORTERS = new Map<string, (tree: StyleTree) => OutputFile | Promise<OutputFile>>([
  ['svg', (tree) => runTaskSync(exportNestSvg(tree))],
  ['csv', exportRulesCsv],
  ['pdf', (tree) => exportPdf(tree, getDefaultPdfOptions(tree), loadFontFile)],
  ['dxf', (tree) => runTaskSync(exportDxf(tree, DEFAULT_DXF_OPTIONS, new Date()))],
  ['json', (tree) => createStyleFile(formatFileStem(tree.style), [tree])],
]);

const USAGE = `Usage: npm run -s inspect-files -- FILE... [--export ${[...EXPORTERS.keys()].join()} --output-directory DIRECTORY]`;
const LENGTH_DECIMAL_COUNT = 2;

async function inspectFiles(): Promise<void> {
  const { positionals: paths, values } = parseArgs({
    allowPositionals: true,
    options: { export: { type: 'string' }, 'output-directory': { type: 'string' } },
  });
  const { export: formats, 'output-directory': outputDirectory } = values;
  if (paths.length === 0 || (formats && !outputDirectory)) throw new UserError(USAGE);

  const files = await readPickedFiles(await Promise.all(paths.map(pickFile)));
  const { tree, warnings } = importWithDefaults(files);
  if (formats && outputDirectory) await writeExports(tree, formats.split(','), outputDirectory);
  const { status: auditStatus } = runTaskSync(auditStyle(tree));
  console.log(JSON.stringify({ ...summarizeStyle(tree), auditStatus, warnings }, null, 2));
}

/** npm runs scripts in the project root and keeps the caller's directory in INIT_CWD. */
function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

async function pickFile(argumentPath: string): Promise<PickedFile> {
  const path = resolveArgumentPath(argumentPath);
  const { size } = await stat(path);
  return { name: basename(path), byteCount: size, readBytes: () => readFile(path) };
}

async function writeExports(
  tree: StyleTree,
  formats: readonly string[],
  outputDirectory: string,
): Promise<void> {
  const directoryPath = resolveArgumentPath(outputDirectory);
  await mkdir(directoryPath, { recursive: true });
  for (const format of formats) {
    const exportStyle = EXPORTERS.get(format);
    if (!exportStyle) throw new UserError(`Unknown --export format "${format}". ${USAGE}`);
    const { name, content } = await exportStyle(tree);
    await writeFile(join(directoryPath, name), content);
  }
}

function summarizeStyle(tree: StyleTree): object {
  return {
    sizes: tree.sizes.map(({ name, step, bustMm, waistMm, hipMm, backLengthMm }) => ({
      name,
      step,
      bustMm,
      waistMm,
      hipMm,
      backLengthMm,
    })),
    pieces: tree.pieces.map((piece) => ({
      name: piece.name,
      cutQuantity: piece.cutQuantity,
      pointCount: piece.points.length,
      notchCount: piece.points.filter((point) => point.notch).length,
      perimeterMm: Object.fromEntries(
        tree.sizes.map(({ name, step }) => [name, roundLength(computePerimeterMm(piece, step))]),
      ),
    })),
    seams: tree.seamPairs.map((seamPair) => ({
      name: seamPair.name,
      lengthMm: Object.fromEntries(
        computeSeamLengths(tree, seamPair).map(({ size, sideAMm, sideBMm }) => [
          size.name,
          { sideA: roundLength(sideAMm), sideB: roundLength(sideBMm) },
        ]),
      ),
    })),
  };
}

function roundLength(lengthMm: number): number {
  return roundToDecimals(lengthMm, LENGTH_DECIMAL_COUNT);
}

inspectFiles().catch((error: unknown) => {
  console.error(error instanceof UserError ? error.message : error);
  process.exitCode = 1;
});
