import type { PatternDraft, ScaleOverride } from '@app-types/patternImport';
import type { Piece, StyleTree } from '@app-types/style';
import { gradePiece } from '@services/grading/gradePiece';
import { flattenOutline } from '@services/grading/outline';
import { importDxf } from '@services/import/dxf/importDxf';
import { importSvg } from '@services/import/svg/importSvg';
import { roundToDecimals } from '@utils/numbers';
import { runTaskSync } from '@utils/task';

import { buildStyleTree } from './builders';
import { writeAamaFile } from './dxfBuilders';

export function importDxfText(
  dxf: string,
  ruleTable?: string,
  scaleOverride: ScaleOverride = null,
): PatternDraft {
  const ruleFile = ruleTable === undefined ? null : { name: 'test.rul', text: ruleTable };
  return runTaskSync(importDxf({ name: 'test.dxf', text: dxf }, ruleFile, scaleOverride));
}

export function importBlocks(...blocks: string[]): PatternDraft {
  return importDxfText(writeAamaFile(blocks));
}

export function importSvgText(text: string, scaleOverride: ScaleOverride = null): PatternDraft {
  return runTaskSync(importSvg({ name: 'test.svg', text }, scaleOverride));
}

/** By default one user unit is 1 mm. */
export function importSvgContent(
  content: string,
  rootAttributes = 'width="3000mm" height="3000mm" viewBox="0 0 3000 3000"',
  scaleOverride: ScaleOverride = null,
): PatternDraft {
  return importSvgText(
    `<svg ${rootAttributes} fill="none" stroke="black">${content}</svg>`,
    scaleOverride,
  );
}

export function buildDraftTree({ pieces, sizes }: PatternDraft): StyleTree {
  return buildStyleTree({ pieces, sizes });
}

/** The width and height of the outline at `step`, rounded to 0.1 mm. */
export function measureOutline(piece: Piece, step = 0): number[] {
  const { vertices } = flattenOutline(piece, step);
  return [vertices.map(({ xMm }) => xMm), vertices.map(({ yMm }) => yMm)].map((values) =>
    roundToDecimals(Math.max(...values) - Math.min(...values), 1),
  );
}

/** The named points of the outline, or of one marking, as [x, y] rounded to 0.01 mm. */
export function listCoordinates(piece: Piece, step = 0, markingIndex?: number): number[][] {
  const { outline, markings } = gradePiece(piece, step);
  const { points } = markingIndex === undefined ? outline : markings[markingIndex];
  return points.map(({ xMm, yMm }) => [roundToDecimals(xMm, 2), roundToDecimals(yMm, 2)]);
}

export function listNotchCoordinates(piece: Piece, step = 0): number[][] {
  return listCoordinates(piece, step).filter((_, index) => piece.points[index].notch);
}

export function listNames(records: readonly { name: string }[]): string[] {
  return records.map(({ name }) => name);
}
