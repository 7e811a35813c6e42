import type { Bounds, Path } from '@app-types/geometry';
import type { Piece, StyleTree } from '@app-types/style';
import { getHeightMm, getWidthMm, mergeBounds } from '@services/geometry/bounds';
import { computePathBounds } from '@services/geometry/paths';
import { flattenOutline } from '@services/grading/outline';
import { drawFoldMarks, drawGrainline } from '@services/nest/annotations';
import { findLabelArea } from '@services/nest/labelArea';

import type { LayoutOptions } from '../pdfOptions';
import {
  createLabelBoxPath,
  createOutsideLabelBox,
  findInsideLabelBox,
  type LabelBox,
  type LabelRequest,
} from './labelBox';
import { composeLabelText, getLabelFontSizesPt, type LabelText } from './labelText';
import { type LineCaption, listLineCaptions } from './lineCaptions';
import { drawSizeArtwork, type SizeArtwork } from './sizeArtwork';
import { findMirrorLines } from './unfolding';

/** Everything that is printed for one piece, in the piece's coordinates. */
export interface PieceArtwork {
  readonly piece: Piece;
  readonly isOpenedOut: boolean;
  /** In the order of the chosen sizes. */
  readonly sizes: readonly SizeArtwork[];
  readonly largestSize: SizeArtwork;
  /** The grainline and the fold marks. */
  readonly annotations: readonly Path[];
  readonly captions: readonly LineCaption[];
  readonly labelText: LabelText;
  readonly labelBox: LabelBox;
  /** Polylines that trace or enclose all of the ink. */
  readonly footprint: readonly Path[];
  readonly bounds: Bounds;
}

export function drawPieceArtwork(
  piece: Piece,
  selection: StyleTree,
  options: LayoutOptions,
): PieceArtwork {
  const isOnlySize = selection.sizes.length === 1;
  const isOpenedOut =
    options.paper === 'projector' &&
    selection.sizes.every(({ step }) => findMirrorLines(piece, step).length > 0);
  const sizes = selection.sizes.map(({ step }) =>
    drawSizeArtwork(piece, step, options.lineKind, isOnlySize, isOpenedOut),
  );
  const sizesByArea = [...sizes].sort((first, second) => getArea(first) - getArea(second));
  const smallestStep = sizesByArea[0].step;

  const fontSizesPt = getLabelFontSizesPt(options);
  const foldMarks = isOpenedOut ? [] : drawFoldMarks(piece, smallestStep);
  const annotations = [...drawGrainline(piece), ...foldMarks];
  const captions = listLineCaptions(piece, smallestStep, isOpenedOut, options);
  const annotationPolylines = [...annotations, ...captions.map((caption) => caption.frame)];

  const text = composeLabelText(piece, selection, isOpenedOut, options);
  const labelBox = positionLabel(piece, sizesByArea, annotationPolylines, { text, fontSizesPt });
  const sharedPolylines = [...annotationPolylines, createLabelBoxPath(labelBox)];
  return {
    piece,
    isOpenedOut,
    sizes,
    largestSize: sizesByArea[sizes.length - 1],
    annotations,
    captions,
    labelText: text,
    labelBox,
    footprint: [
      ...sizes.flatMap((size) => [...size.regions, ...size.markings]),
      ...sharedPolylines,
    ],
    bounds: computeArtworkBounds(sizes, sharedPolylines),
  };
}

/** Prefers a box that no line crosses, then one that only markings cross, then one outside. */
function positionLabel(
  piece: Piece,
  sizesByArea: readonly SizeArtwork[],
  annotationPolylines: readonly Path[],
  content: Pick<LabelRequest, 'text' | 'fontSizesPt'>,
): LabelBox {
  // The lines of the other sizes lie between those of the smallest, the middle and the largest.
  const lastIndex = sizesByArea.length - 1;
  const sampledSizes = [...new Set([0, Math.floor(lastIndex / 2), lastIndex])].map(
    (index) => sizesByArea[index],
  );
  const request: LabelRequest = {
    ...content,
    preferredCenter: findLabelArea(piece, sizesByArea[0].step).center,
    outlines: sampledSizes.map(({ step }) => ({
      nodes: flattenOutline(piece, step).vertices,
      isClosed: true,
    })),
    obstacles: annotationPolylines,
  };
  const markings = sampledSizes.flatMap((size) => size.markings);
  return (
    findInsideLabelBox({ ...request, obstacles: [...annotationPolylines, ...markings] }) ??
    (markings.length > 0 ? findInsideLabelBox(request) : null) ??
    createOutsideLabelBox(request, computeArtworkBounds(sizesByArea, annotationPolylines))
  );
}

function computeArtworkBounds(sizes: readonly SizeArtwork[], paths: readonly Path[]): Bounds {
  return mergeBounds([...sizes.map((size) => size.bounds), ...paths.map(computePathBounds)]);
}

function getArea({ bounds }: SizeArtwork): number {
  return getWidthMm(bounds) * getHeightMm(bounds);
}
