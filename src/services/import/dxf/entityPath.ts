import type { Path, PathNode, Position } from '@app-types/geometry';
import { flipX } from '@services/geometry/flips';
import { createOpenPath, transformPath } from '@services/geometry/paths';
import {
  interpolatePositions,
  moveAlong,
  rotateQuarterTurn,
  scaleVector,
  subtractVectors,
} from '@services/geometry/vectors';
import { approximateArc } from '@services/polyline/approximateCurve';

import {
  type Entity,
  FLAG,
  getNumber,
  getNumberAt,
  getPosition,
  GROUP_CODE,
  hasFlag,
  listPositions,
} from './entity';
import { readSplinePath } from './splinePath';

const ARC_CODE = { radius: 40, startDegrees: 50, endDegrees: 51 };
const ELLIPSE_CODE = { axisRatio: 40, startRadians: 41, endRadians: 42 };
const BULGE_CODE = 42;
const EXTRUSION_Z_CODE = 230;
const MIN_BULGE = 1e-6;
const MIN_SWEEP_RADIANS = 1e-4;
const FULL_TURN_RADIANS = 2 * Math.PI;

/** The geometry of `entity` in the file's units and axes, or null when it is not a line or a point. */
export function readEntityPath(entity: Entity): Path | null {
  switch (entity.type) {
    case 'POINT':
      return createOpenPath(getPosition(entity));
    case 'LINE':
      return createOpenPath(getPosition(entity), getPosition(entity, GROUP_CODE.secondPosition));
    case 'POLYLINE':
      return applyExtrusion(entity, readPolyline(entity));
    case 'LWPOLYLINE':
      return applyExtrusion(entity, readLightweightPolyline(entity));
    case 'ARC':
    case 'CIRCLE':
      return applyExtrusion(entity, readArc(entity));
    case 'ELLIPSE':
      return readEllipse(entity);
    case 'SPLINE':
      return readSplinePath(entity);
    default:
      return null;
  }
}

/** -1 for an entity that was mirrored by turning its plane over, which reverses its x axis. */
export function getExtrusionSign(entity: Entity): number {
  return getNumber(entity, EXTRUSION_Z_CODE, 1) < 0 ? -1 : 1;
}

export function getRadians(entity: Entity, degreesCode: number): number {
  return (getNumber(entity, degreesCode, 0) * Math.PI) / 180;
}

function applyExtrusion(entity: Entity, path: Path): Path {
  return getExtrusionSign(entity) > 0 ? path : transformPath(path, flipX);
}

function readPolyline(entity: Entity): Path {
  const vertices = entity.children.filter((vertex) => !hasFlag(vertex, FLAG.splineControlVertex));
  return buildPolylinePath(
    entity,
    vertices.map((vertex) => getPosition(vertex)),
    vertices.map((vertex) => getNumber(vertex, BULGE_CODE, 0)),
  );
}

function readLightweightPolyline(entity: Entity): Path {
  const bulges: number[] = [];
  entity.codes.forEach((code, index) => {
    if (code === GROUP_CODE.position) bulges.push(0);
    if (code === BULGE_CODE) bulges[bulges.length - 1] = getNumberAt(entity, index);
  });
  return buildPolylinePath(entity, listPositions(entity, GROUP_CODE.position), bulges);
}

function buildPolylinePath(
  entity: Entity,
  positions: readonly Position[],
  bulges: readonly number[],
): Path {
  const isClosed = hasFlag(entity, FLAG.closed);
  const nodes = positions.flatMap((start, index) => {
    const hasArc =
      Math.abs(bulges[index]) > MIN_BULGE && (isClosed || index < positions.length - 1);
    return hasArc
      ? approximateBulge(start, positions[(index + 1) % positions.length], bulges[index])
      : start;
  });
  return { nodes, isClosed };
}

/** `bulge` is the tangent of a quarter of the arc's angle. The result leaves out `end`. */
function approximateBulge(start: Position, end: Position, bulge: number): PathNode[] {
  const normal = rotateQuarterTurn(subtractVectors(end, start));
  const center = moveAlong(
    interpolatePositions(start, end, 0.5),
    normal,
    (1 - bulge ** 2) / (4 * bulge),
  );
  const firstAxis = subtractVectors(start, center);
  return approximateArc(
    { center, firstAxis, secondAxis: rotateQuarterTurn(firstAxis) },
    0,
    4 * Math.atan(bulge),
  ).slice(0, -1);
}

/** Counterclockwise. Equal angles make a full turn. */
function computeSweepRadians(startRadians: number, endRadians: number): number {
  const sweepRadians = (endRadians - startRadians) % FULL_TURN_RADIANS;
  return sweepRadians > MIN_SWEEP_RADIANS
    ? sweepRadians
    : Math.min(0, sweepRadians) + FULL_TURN_RADIANS;
}

function readArc(entity: Entity): Path {
  const firstAxis = { xMm: getNumber(entity, ARC_CODE.radius), yMm: 0 };
  const circle = {
    center: getPosition(entity),
    firstAxis,
    secondAxis: rotateQuarterTurn(firstAxis),
  };
  const startRadians = getRadians(entity, ARC_CODE.startDegrees);
  const sweepRadians = computeSweepRadians(startRadians, getRadians(entity, ARC_CODE.endDegrees));
  return { nodes: approximateArc(circle, startRadians, sweepRadians), isClosed: false };
}

function readEllipse(entity: Entity): Path {
  const firstAxis = getPosition(entity, GROUP_CODE.secondPosition);
  const axisRatio = getNumber(entity, ELLIPSE_CODE.axisRatio) * getExtrusionSign(entity);
  const ellipse = {
    center: getPosition(entity),
    firstAxis,
    secondAxis: scaleVector(rotateQuarterTurn(firstAxis), axisRatio),
  };
  const startRadians = getNumber(entity, ELLIPSE_CODE.startRadians, 0);
  const sweepRadians = computeSweepRadians(
    startRadians,
    getNumber(entity, ELLIPSE_CODE.endRadians, 0),
  );
  return { nodes: approximateArc(ellipse, startRadians, sweepRadians), isClosed: false };
}
