import type { LineSegment, Path, PathNode, Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { computeSignedLineDistanceMm, reflectAcrossLine } from '@services/geometry/lines';
import { transformPath } from '@services/geometry/paths';
import { getFoldLines } from '@services/grading/folds';
import { gradePiece } from '@services/grading/gradePiece';
import { flattenOutline, getEdgePath } from '@services/grading/outline';

const ON_LINE_TOLERANCE_MM = 0.1;

/**
 * The lines across which the piece opens out flat: one fold, or two at a right angle. Empty when it
 * has no fold, or when its mirror images would overlap or fail to meet.
 */
export function findMirrorLines(piece: Piece, step: number): LineSegment[] {
  const lines = getFoldLines(piece, step).filter(
    ({ start, end }, index, foldLines) =>
      foldLines.findIndex((line) => areOnLine([start, end], line)) === index,
  );
  const { vertices } = flattenOutline(piece, step);
  const doImagesMeet = lines.length <= 1 || (lines.length === 2 && arePerpendicular(lines));
  return doImagesMeet && lines.every((line) => areOnOneSide(vertices, line)) ? lines : [];
}

/** `paths` and their mirror images. */
export function mirrorPaths(
  paths: readonly Path[],
  mirrorLines: readonly LineSegment[],
): readonly Path[] {
  return mirrorLines.reduce(
    (images, line) => [
      ...images,
      ...images.map((path) => transformPath(path, (position) => reflectAcrossLine(position, line))),
    ],
    paths,
  );
}

/** The parts of `boundary` that are still cut or sewn once the piece is opened out. */
export function removeFoldEdges(boundary: Path, piece: Piece, step: number): Path[] {
  const mirrorLines = findMirrorLines(piece, step);
  function isAlongFold(nodes: readonly PathNode[]): boolean {
    return mirrorLines.some((line) => areOnLine(nodes, line));
  }

  const runs: PathNode[][] = [[]];
  boundary.nodes.forEach((node, index) => {
    const { xMm, yMm } = boundary.nodes[(index + 1) % boundary.nodes.length];
    const segment = [node, { xMm, yMm }];
    if (isAlongFold(segment)) runs.push([]);
    else runs[runs.length - 1].splice(-1, 1, ...segment);
  });

  // An edge that continues a fold without being one is a slit, such as a neck opening.
  const { points } = gradePiece(piece, step).outline;
  const slits = [...points.keys()]
    .filter((index) => piece.points[index].edgeToNext.finish !== 'fold')
    .filter((index) => isAlongFold([points[index]]))
    .map((index) => getEdgePath(piece, step, index))
    .filter((edge) => isAlongFold(edge.nodes));
  return [
    ...runs.filter((nodes) => nodes.length > 0).map((nodes) => ({ nodes, isClosed: false })),
    ...slits,
  ];
}

function areOnLine(nodes: readonly PathNode[], line: LineSegment): boolean {
  return nodes.every(
    (node) =>
      Math.abs(computeSignedLineDistanceMm(node, line)) <= ON_LINE_TOLERANCE_MM &&
      areOnLine(node.controlsToNext ?? [], line),
  );
}

function arePerpendicular([first, second]: readonly LineSegment[]): boolean {
  const mirroredEnds = [second.start, second.end].map((end) => reflectAcrossLine(end, first));
  return areOnLine(mirroredEnds, second);
}

function areOnOneSide(positions: readonly Position[], line: LineSegment): boolean {
  const distancesMm = positions.map((position) => computeSignedLineDistanceMm(position, line));
  return (
    distancesMm.every((distanceMm) => distanceMm >= -ON_LINE_TOLERANCE_MM) ||
    distancesMm.every((distanceMm) => distanceMm <= ON_LINE_TOLERANCE_MM)
  );
}
