import type { Position } from '@app-types/geometry';
import { computeDirection, moveAlong, rotateQuarterTurn } from '@services/geometry/vectors';
import type { GradedPolyline, Polyline, SourceNotch } from '@services/polyline/types';
import { UserError } from '@services/validation/userError';
import { mapAsTask, type Task } from '@utils/task';

import { followGradedVertices, followOutline } from './followGrade';
import { findSizeIndex, type RuleTable } from './parseRuleTable';
import type { PieceBlock } from './readBlock';
import { createSizeRun, type GradedPieces, UNGRADED_PIECE_WARNING } from './sizeRun';
import { buildPiece, type BuiltPiece } from '../piece/buildPiece';
import { fitPiece, listLines, normalizePiece } from '../piece/normalizePiece';

const X_AXIS: Position = { xMm: 1, yMm: 0 };

function hasRuleNumber({ ruleNumber }: SourceNotch): boolean {
  return ruleNumber !== undefined;
}

export function hasRuleReferences(block: PieceBlock): boolean {
  return (
    block.notches.some(hasRuleNumber) ||
    listLines(block).some(({ vertices }) => vertices.some(hasRuleNumber))
  );
}

export function createMismatchError({ fileName }: RuleTable, cause: string): UserError {
  return new UserError(`${fileName} does not match the DXF: ${cause}.`);
}

/** Grades the blocks of a sample size by the rules that their points refer to. */
export function* gradeByRules(
  blocks: readonly PieceBlock[],
  sampleSizeName: string,
  table: RuleTable,
  mmPerRuleUnit: number,
): Task<GradedPieces> {
  const { sizeNames, sampleIndex } = table;
  if (sampleSizeName !== '' && findSizeIndex(sizeNames, sampleSizeName) !== sampleIndex) {
    throw createMismatchError(
      table,
      `its sample size is ${sizeNames[sampleIndex]}, and that of the DXF is ${sampleSizeName}`,
    );
  }
  const sizeRun = createSizeRun(sizeNames, sampleIndex);
  const builtPieces = yield* mapAsTask(blocks, (block) =>
    gradeBlock(block, table, mmPerRuleUnit, sizeRun.baseIndex),
  );
  return { ...sizeRun, builtPieces };
}

function gradeBlock(
  block: PieceBlock,
  table: RuleTable,
  mmPerRuleUnit: number,
  baseIndex: number,
): BuiltPiece {
  const { gradeReference } = block;
  const xAxis = gradeReference
    ? computeDirection(gradeReference.start, gradeReference.end)
    : X_AXIS;
  const downAxis = rotateQuarterTurn(xAxis);

  function gradeVertex(vertex: SourceNotch, sizeIndex: number): Position | undefined {
    if (vertex.ruleNumber === undefined) return undefined;
    const offset = table.offsetsByRule.get(vertex.ruleNumber)?.[sizeIndex];
    if (!offset)
      throw createMismatchError(
        table,
        `it has no rule ${vertex.ruleNumber}, which ${block.name} uses`,
      );
    return moveAlong(
      moveAlong(vertex, xAxis, offset.xMm * mmPerRuleUnit),
      downAxis,
      -offset.yMm * mmPerRuleUnit,
    );
  }

  function gradeLine(line: Polyline): GradedPolyline {
    return followGradedVertices(
      line,
      table.sizeNames.map((_, sizeIndex) =>
        line.vertices.map((vertex) => gradeVertex(vertex, sizeIndex)),
      ),
    );
  }

  const piece = fitPiece(normalizePiece(block));
  const outline = gradeLine(piece.outline);
  const markings = piece.markings.map((marking) =>
    marking.kind === 'sewLine' && !marking.vertices.some(hasRuleNumber)
      ? followOutline(marking, outline)
      : gradeLine(marking),
  );
  const isUngraded = table.sizeNames.length > 1 && !hasRuleReferences(block);
  const warnings = isUngraded ? [...piece.warnings, UNGRADED_PIECE_WARNING] : piece.warnings;
  return buildPiece({ ...piece, warnings }, [outline, ...markings], baseIndex);
}
