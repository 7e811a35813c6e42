import { dirname, basename, join } from 'node:path';

import type { Piece, Size } from '@app-types/style';
import { auditStyle } from '@services/audit/auditStyle';
import { isCutOnFold } from '@services/grading/folds';
import { computePerimeterMm } from '@services/grading/perimeter';
import { runTaskSync } from '@utils/task';
import { formatCount } from '@utils/text';

import { compareValues, type FileReport, importCorpusFiles, readExpectation } from './corpusFiles';
import { measureNestDeviationMm } from './nestDeviation';

interface PieceExpectation {
  readonly quantity: number | null;
  readonly notch_count: number | null;
  readonly has_mirror_line: boolean;
  readonly base_perimeter_mm: number;
  readonly nest_perimeter_mm?: Record<string, number>;
  readonly rule_perimeter_mm?: Record<string, number>;
}

interface DxfExpectation {
  readonly size_list: readonly string[];
  readonly rul_file: string | null;
  readonly pieces: readonly PieceExpectation[];
}

const PERIMETER_TOLERANCE_PERCENT = 0.5;
const VERTEX_TOLERANCE_MM = 0.1;
/** The nests whose every vertex is checked. Their piece names must be unique. */
const VERTEX_CHECKED_FILE_NAMES = ['gerber-chino-nest.dxf'];

export function checkDxfFile(path: string): FileReport {
  const expected = readExpectation<DxfExpectation>(path);
  const tree = importCorpusFiles(
    expected.rul_file ? [path, join(dirname(path), expected.rul_file)] : [path],
  );
  const { pieces, sizes } = tree;
  const summaries = [formatCount(pieces.length, 'piece'), formatCount(sizes.length, 'size')];
  const failures = [
    ...compareValues('piece count', pieces.length, expected.pieces.length),
    ...compareValues(
      'size list',
      sizes.map(({ name }) => name),
      expected.size_list.length > 0 ? expected.size_list : ['Base'],
    ),
  ];
  if (failures.length > 0) return { summary: summaries.join(', '), failures };

  const errorsPercent = pieces.map((piece, index) =>
    computePerimeterErrorPercent(piece, sizes, expected.pieces[index]),
  );
  summaries.push(`perimeters within ${Math.max(...errorsPercent).toFixed(3)}%`);
  pieces.forEach((piece, index) =>
    failures.push(...checkPiece(piece, expected.pieces[index], errorsPercent[index])),
  );

  if (sizes.length > 1) {
    const { status, checks } = runTaskSync(auditStyle(tree));
    summaries.push(`audit ${status}`);
    failures.push(
      ...checks.flatMap(({ code, items }) => items.map(({ message }) => `${code}: ${message}`)),
    );
  }
  if (VERTEX_CHECKED_FILE_NAMES.includes(basename(path))) {
    const deviationMm = measureNestDeviationMm(path, tree);
    summaries.push(`vertices within ${deviationMm.toFixed(3)} mm`);
    if (deviationMm > VERTEX_TOLERANCE_MM)
      failures.push(`vertex deviation exceeds ${VERTEX_TOLERANCE_MM} mm`);
  }
  return { summary: summaries.join(', '), failures };
}

function computePerimeterErrorPercent(
  piece: Piece,
  sizes: readonly Size[],
  expected: PieceExpectation,
): number {
  const expectedBySize = expected.nest_perimeter_mm ?? expected.rule_perimeter_mm;
  const ratios = sizes.map(
    ({ name, step }) =>
      computePerimeterMm(piece, step) / (expectedBySize?.[name] ?? expected.base_perimeter_mm),
  );
  return Math.max(...ratios.map((ratio) => 100 * Math.abs(ratio - 1)));
}

function checkPiece(
  piece: Piece,
  expected: PieceExpectation,
  perimeterErrorPercent: number,
): string[] {
  const { name, cutQuantity, points } = piece;
  const notchCount = points.filter(({ notch }) => notch).length;
  return [
    ...compareValues(`cut quantity of ${name}`, cutQuantity, expected.quantity ?? cutQuantity),
    ...compareValues(`notch count of ${name}`, notchCount, expected.notch_count ?? notchCount),
    ...compareValues(`fold of ${name}`, isCutOnFold(piece), expected.has_mirror_line),
    ...(perimeterErrorPercent <= PERIMETER_TOLERANCE_PERCENT
      ? []
      : [
          `perimeter error of ${name} is ${perimeterErrorPercent.toFixed(3)}%, expected at most ${PERIMETER_TOLERANCE_PERCENT}%`,
        ]),
  ];
}
