import type { Position } from '@app-types/geometry';
import { LAYER, NOTCH_LAYERS, POINT_TYPE_LAYERS } from '@services/fileFormats/dxfLayers';
import { mergeRepeatedVertices } from '@services/polyline/cleanPolyline';
import { listTurnDegrees } from '@services/polyline/measurePolyline';
import { indexPositions } from '@services/polyline/positionIndex';
import type { Polyline, Vertex } from '@services/polyline/types';

import type { DxfContent, DxfPath } from './readContent';
import { parseRuleReference } from './texts';

const MARKER_TOLERANCE_MM = 0.02;
/** Some writers mark a sharp corner as a curve point, where a spline would swing wide. */
const MAX_CURVE_POINT_TURN_DEGREES = 60;

/** The entity that a vertex or a point belongs to. */
export type Owner = Pick<DxfPath, 'layer' | 'lineNumber'>;

export interface PointMarkers {
  findRuleNumber(position: Position, owner: Owner): number | undefined;
  /** Gives each vertex its point type, its rule number and its index in the file. */
  markVertices(line: Polyline & Owner): Polyline;
}

export function isPointMarker({ layer, nodes }: DxfPath): boolean {
  return nodes.length === 1 && POINT_TYPE_LAYERS.includes(layer);
}

/** Indexes the turn points, curve points and rule references of a block by position. */
export function indexPointMarkers({ paths, texts }: DxfContent): PointMarkers {
  const markers = indexPositions(
    paths
      .filter(isPointMarker)
      .map(({ layer, nodes }) => ({ xMm: nodes[0].xMm, yMm: nodes[0].yMm, layer })),
    MARKER_TOLERANCE_MM,
  );
  const references = texts
    .map((text) => ({ ...text, ruleNumber: parseRuleReference(text.text) }))
    .filter(({ ruleNumber }) => ruleNumber !== undefined);
  const referenceIndex = indexPositions(references, MARKER_TOLERANCE_MM);

  /** Where lines meet, the reference on the owner's layer counts, then the first one after the owner. */
  function findRuleNumber(position: Position, owner: Owner): number | undefined {
    if (references.length === 0) return undefined;
    const nearbyReferences = referenceIndex.findItems(position);
    if (nearbyReferences.length === 0) return undefined;
    const sharedLayers = [...POINT_TYPE_LAYERS, ...NOTCH_LAYERS, LAYER.boundary];
    const ownReferences = nearbyReferences.filter(({ layer }) => layer === owner.layer);
    const candidates =
      ownReferences.length > 0
        ? ownReferences
        : nearbyReferences.filter(({ layer }) => sharedLayers.includes(layer));
    return (candidates.find(({ lineNumber }) => lineNumber > owner.lineNumber) ?? candidates[0])
      ?.ruleNumber;
  }

  function isCurvePoint(position: Position): boolean {
    const nearbyMarkers = markers.findItems(position);
    return (
      nearbyMarkers.length > 0 && nearbyMarkers.every(({ layer }) => layer === LAYER.curvePoint)
    );
  }

  function markVertices(line: Polyline & Owner): Polyline {
    const { isClosed } = line;
    const vertices = line.vertices.map((vertex, fileIndex): Vertex => ({
      xMm: vertex.xMm,
      yMm: vertex.yMm,
      isCorner: vertex.isCorner && !isCurvePoint(vertex),
      isSample: vertex.isSample,
      ruleNumber: findRuleNumber(vertex, line),
      fileIndex,
    }));
    const distinctVertices = mergeRepeatedVertices({ vertices, isClosed }).vertices;
    listTurnDegrees(distinctVertices, isClosed).forEach((degrees, index) => {
      const { fileIndex = index } = distinctVertices[index];
      if (degrees > MAX_CURVE_POINT_TURN_DEGREES)
        vertices[fileIndex] = { ...vertices[fileIndex], isCorner: true };
    });
    return { vertices, isClosed };
  }

  return { findRuleNumber, markVertices };
}
