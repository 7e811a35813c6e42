import { strToU8, unzipSync, zipSync } from 'fflate';

import type { InputFile, OutputFile } from '@app-types/files';
import type { StyleTree } from '@app-types/style';
import { DEFAULT_DXF_OPTIONS, exportDxf } from '@services/export/dxf/exportDxf';
import { UserError } from '@services/validation/userError';
import { runTaskSync } from '@utils/task';

export const RULES_HEADER =
  'piece,point,order,x_mm,y_mm,rule_name,dx_per_step_mm,dy_per_step_mm,rationale';

export function joinLines(...lines: string[]): string {
  return `${lines.join('\n')}\n`;
}

export function buildInputFile(name: string, content: OutputFile['content']): InputFile {
  return { name, bytes: typeof content === 'string' ? strToU8(content) : content };
}

export function buildZip(contentByPath: Record<string, OutputFile['content']>): Uint8Array {
  const entries = Object.entries(contentByPath).map(([path, content]) => [
    path,
    buildInputFile(path, content).bytes,
  ]);
  return zipSync(Object.fromEntries(entries), { mtime: new Date(2026, 0, 1) });
}

/** "Front", 200 x 300, and "Pocket", 100 x 120, in user units. `unit` is '' for an SVG without scale. */
export function buildSvg(unit: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400${unit}" height="400${unit}" viewBox="0 0 400 400">
    <path id="Front" d="M10 60Q70 60 75 10L160 35Q140 140 210 150L190 310H10Z" fill="none" stroke="black"/>
    <path id="Pocket" d="M250 10h100v90l-50 30l-50 -30Z" fill="none" stroke="black"/>
  </svg>`;
}

/** A row of `pieceCount` triangles, in mm. */
export function buildSvgOfTriangles(pieceCount: number): string {
  const paths = Array.from(
    { length: pieceCount },
    (_, index) => `<path d="M${index * 100} 0h80v90Z"/>`,
  );
  const width = pieceCount * 100;
  return `<svg width="${width}mm" height="100mm" viewBox="0 0 ${width} 100">${paths.join('')}</svg>`;
}

/** `tree` as the app exports it for CAD: the base size in a DXF file, and a RUL file. */
export function buildDxfAndRul(tree: StyleTree, stem: string): [InputFile, InputFile] {
  const { content } = runTaskSync(exportDxf(tree, DEFAULT_DXF_OPTIONS, new Date(2026, 0, 1)));
  const [dxf, rul] = Object.values(unzipSync(content as Uint8Array));
  return [buildInputFile(`${stem}.dxf`, dxf), buildInputFile(`${stem}.rul`, rul)];
}

/** `file` with `text` replaced by a name in Latin-1, which is not valid UTF-8. */
export function insertLatin1Name(file: InputFile, text: string, name: string): InputFile {
  const content = Buffer.from(file.bytes).toString('latin1').replaceAll(text, name);
  return { ...file, bytes: new Uint8Array(Buffer.from(content, 'latin1')) };
}

/** Null when `runImport` ends in a message for the user. Any other error fails the test. */
export function attemptImport<Result>(runImport: () => Result): Result | null {
  try {
    return runImport();
  } catch (error) {
    if (error instanceof UserError) return null;
    throw error;
  }
}
