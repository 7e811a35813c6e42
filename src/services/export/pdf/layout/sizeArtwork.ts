import type { Bounds, Path } from '@app-types/geometry';
import type { LineKind } from '@app-types/grading';
import type { MarkingKind, Piece } from '@app-types/style';
import { hasSeparateCutLine } from '@services/cutLine/allowance';
import { computeBounds, mergeBounds } from '@services/geometry/bounds';
import { createOpenPath, flattenPath } from '@services/geometry/paths';
import { drawDarts } from '@services/nest/dartLegs';
import { drawBoundary, drawPiece } from '@services/nest/pieceDrawing';
import { memoizeByIdentity } from '@utils/memoize';

import { findMirrorLines, mirrorPaths, removeFoldEdges } from './unfolding';
import { createDotPath } from '../graphics/graphics';

export type LineRole = MarkingKind | 'boundary' | 'dart' | 'dartTip' | 'notch' | 'centerLine';

interface LineSet {
  readonly role: LineRole;
  readonly paths: readonly Path[];
}

/** What is printed for one size of one piece, in the piece's coordinates. */
export interface SizeArtwork {
  readonly step: number;
  readonly lineSets: readonly LineSet[];
  /** The boundary and its mirror images, as closed polylines. */
  readonly regions: readonly Path[];
  /** The markings, as polylines. */
  readonly markings: readonly Path[];
  readonly bounds: Bounds;
}

export const drawSizeArtwork = memoizeByIdentity(
  (
    piece: Piece,
    step: number,
    lineKind: LineKind,
    isOnlySize: boolean,
    isOpenedOut: boolean,
  ): SizeArtwork => {
    const { boundary, notches, markings } = drawPiece(piece, step, lineKind);
    const mirrorLines = isOpenedOut ? findMirrorLines(piece, step) : [];

    function listVisibleParts(path: Path): Path[] {
      return isOpenedOut ? removeFoldEdges(path, piece, step) : [path];
    }
    function drawStitching(): LineSet[] {
      if (lineKind === 'sew' || !hasSeparateCutLine(piece)) return [];
      const darts = drawDarts(piece, step);
      return [
        isOnlySize
          ? { role: 'sewLine', paths: listVisibleParts(drawBoundary(piece, step, 'sew')) }
          : { role: 'dart', paths: darts.map((dart) => dart.legs) },
        { role: 'dartTip', paths: darts.map(({ tip }) => createDotPath(tip)) },
      ];
    }
    function createPolylines(paths: readonly Path[]): readonly Path[] {
      return mirrorPaths(paths.map(convertToPolyline), mirrorLines);
    }

    const lineSets: LineSet[] = [
      {
        role: 'centerLine',
        paths: mirrorLines.map(({ start, end }) => createOpenPath(start, end)),
      },
      ...drawStitching(),
      ...markings.map(({ kind, paths }) => ({ role: kind, paths })),
      { role: 'boundary', paths: listVisibleParts(boundary) },
      { role: 'notch', paths: notches },
    ];
    const regions = createPolylines([boundary]);
    const markingPolylines = createPolylines(markings.flatMap((marking) => marking.paths));
    return {
      step,
      lineSets: lineSets
        .filter(({ paths }) => paths.length > 0)
        .map(({ role, paths }) => ({ role, paths: mirrorPaths(paths, mirrorLines) })),
      regions,
      markings: markingPolylines,
      bounds: mergeBounds(
        [...regions, ...markingPolylines].map(({ nodes }) => computeBounds(nodes)),
      ),
    };
  },
);

function convertToPolyline(path: Path): Path {
  return { nodes: flattenPath(path).vertices, isClosed: path.isClosed };
}
