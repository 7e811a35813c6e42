import { readFileSync } from 'node:fs';

import type { Position } from '@app-types/geometry';
import type { StyleTree } from '@app-types/style';
import { computeBounds, getTopLeft } from '@services/geometry/bounds';
import { findNearestSegment } from '@services/geometry/polygons';
import { subtractVectors } from '@services/geometry/vectors';
import { flattenOutline } from '@services/grading/outline';
import { BASE_STEP } from '@services/grading/steps';
import { parseDxf } from '@services/import/dxf/parseDxf';
import { readPieces } from '@services/import/dxf/readPieces';
import { runTaskSync } from '@utils/task';

/**
 * The largest distance from a boundary vertex of the nest at `path` to the outline of `tree` in the
 * same size. It takes only the blocks' coordinates from the importer, and aligns them itself.
 */
export function measureNestDeviationMm(path: string, { pieces, sizes }: StyleTree): number {
  const document = runTaskSync(parseDxf({ name: path, text: readFileSync(path, 'utf8') }));
  const { blocks } = runTaskSync(readPieces(document, null, undefined));

  function listAlignedVertices(pieceName: string, sizeName: string): Position[] {
    const block = blocks.find(
      (candidate) => candidate.name === pieceName && candidate.sizeName === sizeName,
    );
    if (!block?.gradeReference)
      throw new Error(
        `${path} has no block with a grade reference for ${pieceName} in size ${sizeName}`,
      );
    const { start } = block.gradeReference;
    return block.outline.vertices.map((vertex) => subtractVectors(vertex, start));
  }

  const distancesMm = pieces.flatMap((piece) => {
    const verticesBySize = sizes.map((size) => listAlignedVertices(piece.name, size.name));
    const bounds = computeBounds(verticesBySize[sizes.findIndex(({ step }) => step === BASE_STEP)]);
    const origin = getTopLeft(bounds);
    return sizes.flatMap(({ step }, index) =>
      verticesBySize[index].map(
        (vertex) =>
          findNearestSegment(subtractVectors(vertex, origin), flattenOutline(piece, step).vertices)
            .distanceMm,
      ),
    );
  });
  return Math.max(...distancesMm);
}
