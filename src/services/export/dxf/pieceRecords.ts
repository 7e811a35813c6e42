import type { Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { LAYER, MARKING_LAYERS } from '@services/fileFormats/dxfLayers';
import { computeBounds, getBoundsCenter } from '@services/geometry/bounds';
import { addVectors, computeDistanceMm } from '@services/geometry/vectors';
import type { PiecePlacement } from '@services/nest/layout';
import { gradeNotches } from '@services/nest/notches';
import { listFoldChords } from '@services/polyline/markFolds';
import { findMinimumBy } from '@utils/arrays';

import { convertToAscii } from './asciiNames';
import type { ExportedLine } from './gradeLines';
import { formatEntity, formatLine, formatNotch, formatPolyline, formatTexts } from './records';

interface ExportedPiece extends Omit<PiecePlacement, 'bounds'> {
  readonly name: string;
  /** The cut line comes first. */
  readonly lines: readonly ExportedLine[];
}

interface ExportedSize {
  readonly name: string;
  readonly step: number;
  readonly sizeIndex: number;
}

/** The records of the block for one size of a piece. */
export function formatPieceRecords(
  { piece, name, lines, translation }: ExportedPiece,
  size: ExportedSize,
): string {
  function translate(position: Position): Position {
    return addVectors(position, translation);
  }
  const positionsByLine = lines.map(({ positionsBySize }) =>
    positionsBySize[size.sizeIndex].map(translate),
  );
  const [{ vertices }] = lines;
  const [positions] = positionsByLine;
  const { grainline } = piece;
  const notes = convertToAscii(piece.notes);
  const texts = [
    `Piece Name: ${name}`,
    `Size: ${size.name}`,
    `Quantity: ${formatQuantity(piece)}`,
    ...(notes ? [`Annotation: ${notes}`] : []),
  ];
  return [
    formatTexts(LAYER.boundary, getBoundsCenter(computeBounds(positions)), texts),
    ...lines.map((line, index) => formatGradedLine(line, positionsByLine[index])),
    ...formatNotches(
      piece,
      size.step,
      positions.filter((_, index) => vertices[index].hasNotch),
    ),
    ...listFoldChords(vertices, positions).map((foldLine) =>
      formatLine(LAYER.mirrorLine, foldLine),
    ),
    grainline
      ? formatLine(LAYER.grainline, {
          start: translate(grainline.start),
          end: translate(grainline.end),
        })
      : '',
  ].join('');
}

/** The counts as drawn and as mirror images. */
function formatQuantity({ cutQuantity, mirrored }: Piece): string {
  const mirroredCount = mirrored ? Math.floor(cutQuantity / 2) : 0;
  return `${cutQuantity - mirroredCount},${mirroredCount}`;
}

function formatGradedLine(
  { layer, vertices, isClosed }: ExportedLine,
  positions: readonly Position[],
): string {
  const isDrillHole = layer === MARKING_LAYERS.drillHole;
  if (!isDrillHole && positions.length < 2) return '';
  const pointRecords = vertices.map(({ isCorner, ruleNumber }, index) => {
    const markerLayer = isCorner ? LAYER.turnPoint : LAYER.curvePoint;
    const marker = formatEntity('POINT', isDrillHole ? layer : markerLayer, positions[index]);
    return ruleNumber === undefined
      ? marker
      : marker + formatTexts(layer, positions[index], [`# ${ruleNumber}`]);
  });
  return (isDrillHole ? '' : formatPolyline(layer, positions, isClosed)) + pointRecords.join('');
}

function formatNotches(piece: Piece, step: number, positions: readonly Position[]): string[] {
  const notches = gradeNotches(piece, step, 'cut');
  return positions.map((position) => {
    const { direction, depthMm } =
      findMinimumBy(notches, (notch) => computeDistanceMm(notch.position, position)) ?? notches[0];
    return formatNotch(LAYER.notch, position, direction, depthMm);
  });
}
