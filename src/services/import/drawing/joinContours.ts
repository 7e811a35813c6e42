import type { Position } from '@app-types/geometry';
import { computeSignedArea } from '@services/geometry/polygons';
import { computeDistanceMm, interpolatePositions } from '@services/geometry/vectors';
import { measurePolyline } from '@services/polyline/measurePolyline';
import { indexPositions } from '@services/polyline/positionIndex';
import { isSmallMark } from '@services/polyline/regions';
import { createCorner } from '@services/polyline/samplePath';
import type { Vertex } from '@services/polyline/types';
import { getCyclicItem, groupBy } from '@utils/arrays';

import type { Contour } from '../types';

export const JOIN_TOLERANCE_MM = 0.5;
export const MAX_GAP_MM = 2;
/** The direction in which a contour leaves a junction is measured over this length. */
const DIRECTION_LENGTH_MM = 5;

interface Junction extends Position {
  readonly outgoingEdges: HalfEdge[];
}

/** An open contour in one of its two directions. */
interface HalfEdge {
  readonly contour: Contour;
  readonly vertices: readonly Vertex[];
  readonly middle: Position;
  readonly start: Junction;
  readonly end: Junction;
  readonly radians: number;
}

/**
 * Replaces open contours whose ends meet with the outermost rings that they form. Lines across a
 * ring stay open. Joining each group first keeps apart two pieces that touch.
 */
export function joinContours(contours: readonly Contour[]): Contour[] {
  const groups = [...groupBy(contours, (contour) => contour.groupKey).values()];
  const joinedGroups =
    groups.length > 1 ? groups.flatMap((group) => closeRings(group, JOIN_TOLERANCE_MM)) : contours;
  return closeRings(joinedGroups, JOIN_TOLERANCE_MM).sort(compareIndexes);
}

/** Joins the lines of a hand drawing, whose ends miss each other by up to `MAX_GAP_MM`. */
export function closeGaps(contours: readonly Contour[]): Contour[] {
  const openLines = new Set(contours.filter((line) => !line.isClosed && !isSmallMark(line)));
  const joinedLines = closeRings([...openLines], MAX_GAP_MM).map((line) =>
    line.isClosed ? { ...line, hasClosedGaps: true } : line,
  );
  return [...contours.filter((line) => !openLines.has(line)), ...joinedLines].sort(compareIndexes);
}

function compareIndexes(first: Contour, second: Contour): number {
  return first.index - second.index;
}

function closeRings(contours: readonly Contour[], toleranceMm: number): Contour[] {
  const { edges, unusedContours } = buildGraph(contours, toleranceMm);
  const visitedEdges = new Set<HalfEdge>();
  const rings: Contour[] = [];
  for (const firstEdge of edges) {
    for (const cycle of traceFace(firstEdge, visitedEdges)) {
      const vertices = joinVertices(cycle);
      // The traversal runs clockwise around the outside of a component only.
      if (computeSignedArea(vertices) <= JOIN_TOLERANCE_MM ** 2) continue;
      const members = cycle.map((edge) => edge.contour).sort(compareIndexes);
      if (members[0] === members[1]) continue;
      members.forEach((member) => unusedContours.delete(member));
      const names = members[0].names.filter((name) =>
        members.every((member) => member.names.includes(name)),
      );
      rings.push({ ...members[0], vertices, isClosed: true, names, parts: members });
    }
  }
  return [...rings, ...unusedContours];
}

/** `unusedContours` starts as all contours, except those that repeat another. */
function buildGraph(
  contours: readonly Contour[],
  toleranceMm: number,
): {
  edges: HalfEdge[];
  unusedContours: Set<Contour>;
} {
  const junctionIndex = indexPositions<Junction>([], toleranceMm);
  const unusedContours = new Set(contours);
  const edges: HalfEdge[] = [];

  function getJunction({ xMm, yMm }: Position): Junction {
    const [existingJunction] = junctionIndex.findItems({ xMm, yMm });
    if (existingJunction) return existingJunction;
    const junction = { xMm, yMm, outgoingEdges: [] };
    junctionIndex.addItem(junction);
    return junction;
  }

  function createHalfEdge(contour: Contour, vertices: readonly Vertex[]): HalfEdge {
    const { lengthMm, getPosition } = measurePolyline({ vertices, isClosed: false });
    const ahead = getPosition(Math.min(DIRECTION_LENGTH_MM, lengthMm / 2));
    return {
      contour,
      vertices,
      middle: getPosition(lengthMm / 2),
      start: getJunction(vertices[0]),
      end: getJunction(vertices[vertices.length - 1]),
      radians: Math.atan2(ahead.yMm - vertices[0].yMm, ahead.xMm - vertices[0].xMm),
    };
  }

  for (const contour of contours.filter(
    ({ isClosed, vertices }) => !isClosed && vertices.length > 1,
  )) {
    const edge = createHalfEdge(contour, contour.vertices);
    if (isRedundant(edge)) {
      unusedContours.delete(contour);
      continue;
    }
    for (const halfEdge of [edge, createHalfEdge(contour, [...contour.vertices].reverse())]) {
      halfEdge.start.outgoingEdges.push(halfEdge);
      edges.push(halfEdge);
    }
  }
  for (const { outgoingEdges } of new Set(edges.map((edge) => edge.start))) {
    outgoingEdges.sort((first, second) => first.radians - second.radians);
  }
  return { edges, unusedContours };
}

/** True for an edge that stays within one junction, or that repeats an edge of the graph. */
function isRedundant({ start, end, middle }: HalfEdge): boolean {
  if (start === end && computeDistanceMm(start, middle) <= JOIN_TOLERANCE_MM) return true;
  return start.outgoingEdges.some(
    (other) => other.end === end && computeDistanceMm(other.middle, middle) <= JOIN_TOLERANCE_MM,
  );
}

/** Follows the boundary of the face beside `firstEdge`, split into cycles without a repeated junction. */
function traceFace(firstEdge: HalfEdge, visitedEdges: Set<HalfEdge>): HalfEdge[][] {
  const cycles: HalfEdge[][] = [];
  const stack: HalfEdge[] = [];
  const stackIndexes = new Map<Junction, number>();
  for (let edge = firstEdge; !visitedEdges.has(edge); edge = getNextEdge(edge)) {
    visitedEdges.add(edge);
    stackIndexes.set(edge.start, stack.length);
    stack.push(edge);
    const cycleStartIndex = stackIndexes.get(edge.end);
    if (cycleStartIndex === undefined) continue;
    const cycle = stack.splice(cycleStartIndex);
    cycle.forEach(({ start }) => stackIndexes.delete(start));
    cycles.push(cycle);
  }
  return cycles;
}

function getNextEdge(edge: HalfEdge): HalfEdge {
  const { outgoingEdges } = edge.end;
  const reverseIndex = outgoingEdges.findIndex(
    (other) => other !== edge && other.contour === edge.contour,
  );
  return getCyclicItem(outgoingEdges, reverseIndex + 1);
}

/** Two ends that meet become one corner halfway between them. */
function joinVertices(cycle: readonly HalfEdge[]): Vertex[] {
  return cycle.flatMap(({ vertices }, index) => {
    const previousEnd = getCyclicItem(getCyclicItem(cycle, index - 1).vertices, -1);
    return [
      createCorner(interpolatePositions(previousEnd, vertices[0], 0.5)),
      ...vertices.slice(1, -1),
    ];
  });
}
