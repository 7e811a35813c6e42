import type { LineSegment } from '@app-types/geometry';
import {
  LAYER,
  MARKING_LAYERS,
  NOTCH_LAYERS,
  STRIPE_AND_PLAID_LAYERS,
} from '@services/fileFormats/dxfLayers';
import { computeDistanceMm } from '@services/geometry/vectors';
import { mergeRepeatedVertices } from '@services/polyline/cleanPolyline';
import { findLongestSegment } from '@services/polyline/measurePolyline';
import {
  computeGapMm,
  getArea,
  isOnLine,
  isSewLineOf,
  MAX_HEM_GAP_MM,
} from '@services/polyline/regions';
import { samplePath } from '@services/polyline/samplePath';
import type { Polyline } from '@services/polyline/types';
import { groupBy } from '@utils/arrays';
import { formatCount } from '@utils/text';

import { assembleBoundary, type BlockLine, chainLines } from './blockLines';
import { type PieceText, readPieceText } from './pieceText';
import { indexPointMarkers, type PointMarkers } from './pointMarkers';
import type { DxfContent } from './readContent';
import { locateNotchMarks } from '../drawing/notchMarks';
import { createDrillHole } from '../drawing/readDetails';
import type { SourceMarking, SourcePiece } from '../types';

/** One size of one piece. */
export interface PieceBlock extends SourcePiece, PieceText {
  /** Its direction is the x axis of the rules, and its start aligns the sizes of a nest. */
  readonly gradeReference: LineSegment | null;
  /** Absent in a plain DXF. */
  readonly blockName?: string;
  readonly isUnselected?: boolean;
}

type ListLines = (...layers: string[]) => BlockLine[];

/** Reads an AAMA or ASTM block that has a line on layer 1. Null when that line encloses no area. */
export function readBlock(id: string, blockName: string, content: DxfContent): PieceBlock | null {
  const pathsByLayer = groupBy(content.paths, (path) => path.layer);
  function listLines(...layers: string[]): BlockLine[] {
    return layers
      .flatMap((layer) => pathsByLayer.get(layer) ?? [])
      .map((path) => ({ ...samplePath(path), layer: path.layer, lineNumber: path.lineNumber }));
  }

  const markers = indexPointMarkers(content);
  const boundary = assembleBoundary(
    listLines(LAYER.boundary).filter(({ vertices }) => vertices.length > 1),
  );
  const outline = addValidationCurve(
    markers.markVertices(boundary.line),
    listLines(LAYER.boundaryValidation),
  );
  if (getArea(outline) < 1 || !mergeRepeatedVertices(outline).isClosed) return null;

  const text = readPieceText(content.texts, blockName);
  const { notches, warnings } = readNotches(listLines(...NOTCH_LAYERS), outline, markers);
  return {
    ...text,
    id,
    blockName,
    outline,
    notches,
    markings: readMarkings(listLines, boundary.otherLines, outline, markers),
    foldLines: listLines(LAYER.mirrorLine).flatMap((line) => findLongestSegment([line]) ?? []),
    grainline: findLongestSegment(listLines(LAYER.grainline)),
    gradeReference: findLongestSegment(listLines(LAYER.gradeReference).slice(0, 1)),
    warnings: [...text.warnings, ...boundary.warnings, ...warnings],
  };
}

function addValidationCurve<Line extends Polyline>(
  line: Line,
  validationLines: readonly Polyline[],
): Line {
  if (validationLines.length === 0) return line;
  return { ...line, validationCurve: validationLines.flatMap(({ vertices }) => vertices) };
}

function hasLength(line: Polyline): boolean {
  return mergeRepeatedVertices(line).vertices.length > 1;
}

function readMarkings(
  listLines: ListLines,
  otherBoundaryLines: readonly BlockLine[],
  outline: Polyline,
  markers: PointMarkers,
): SourceMarking[] {
  function createMarkings(
    kind: SourceMarking['kind'],
    lines: readonly BlockLine[],
  ): SourceMarking[] {
    return lines.map((line) => ({ ...markers.markVertices(line), kind }));
  }

  const internalLines = [
    ...otherBoundaryLines,
    ...listLines(MARKING_LAYERS.internalLine, ...STRIPE_AND_PLAID_LAYERS),
  ].filter(hasLength);
  let sewLines = chainLines(listLines(MARKING_LAYERS.sewLine)).filter(hasLength);
  if (sewLines.length === 0) {
    // Valentina and Seamly2D put the sew line on layer 8, and Lectra on layer 0.
    const candidates = [...internalLines, ...chainLines(listLines(LAYER.default))];
    sewLines = candidates.filter((line) => isSewLineOf(line, outline)).slice(0, 1);
  }
  const sewValidationLines = chainLines(listLines(LAYER.sewLineValidation)).filter(hasLength);
  const drillHoles = listLines(MARKING_LAYERS.drillHole).map((symbol) => ({
    ...symbol,
    ...createDrillHole(symbol),
  }));

  return [
    ...createMarkings('sewLine', sewLines).map((sewLine, index) =>
      sewValidationLines.length === sewLines.length
        ? addValidationCurve(sewLine, [sewValidationLines[index]])
        : sewLine,
    ),
    ...createMarkings('cutout', chainLines(listLines(MARKING_LAYERS.cutout)).filter(hasLength)),
    ...createMarkings('drillHole', drillHoles),
    ...createMarkings(
      'internalLine',
      internalLines.filter((line) => !sewLines.includes(line)),
    ),
  ];
}

/** A POINT counts on the outline only, because writers repeat it on the sew line. */
function readNotches(
  lines: readonly BlockLine[],
  outline: Polyline,
  markers: PointMarkers,
): Pick<SourcePiece, 'notches' | 'warnings'> {
  const points = lines
    .filter(({ vertices }) => vertices.length === 1)
    .map((line) => ({
      ...line.vertices[0],
      ruleNumber: markers.findRuleNumber(line.vertices[0], line),
    }));
  const marks = locateNotchMarks(
    lines.filter(({ vertices }) => vertices.length > 1),
    outline,
  );
  const notches = [
    ...points.filter((point) => isOnLine(point, outline)),
    ...marks.filter((mark) => computeGapMm(mark, outline) <= MAX_HEM_GAP_MM),
  ];

  const omittedCount = [...points, ...marks].filter((position) =>
    notches.every((notch) => computeDistanceMm(notch, position) > MAX_HEM_GAP_MM),
  ).length;
  const omitted = formatCount(omittedCount, 'notch that is', 'notches that are');
  return {
    notches,
    warnings: omittedCount > 0 ? [`left out ${omitted} not on the cut line.`] : [],
  };
}
