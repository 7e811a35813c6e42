import type { OutputFile } from '@app-types/files';
import type { LineKind } from '@app-types/grading';
import type { LengthUnit } from '@app-types/settings';
import type { Size, StyleTree } from '@app-types/style';
import { expandBounds, getHeightMm, getWidthMm } from '@services/geometry/bounds';
import { formatCoordinate } from '@services/geometry/pathData';
import { BASE_STEP, listNestSteps, sortForDrawing } from '@services/grading/steps';
import { layOutNest } from '@services/nest/layout';
import { formatStyleTitle } from '@services/records/labels';
import { getSizeColor } from '@theme/sizePalette';
import { mapAsTask, scaleProgress, type Task } from '@utils/task';

import { formatFileStem } from './fileNames';
import { formatPieceAnnotations, formatPieceSize } from './svgPiece';
import { escapeXml, formatContainer, formatElement, type XmlAttributes } from './xml';

const MARGIN_MM = 10;
const STROKE_WIDTH_MM = 0.35;
const BASE_STROKE_WIDTH_MM = 0.8;

export interface SvgOptions {
  /** 'cut' adds the cut lines around the outlines. */
  readonly lineKind: LineKind;
  /** The unit of the piece labels. Coordinates are always in mm. */
  readonly unit: LengthUnit;
}

const DEFAULT_SVG_OPTIONS: SvgOptions = { lineKind: 'sew', unit: 'mm' };

/** The nest at true size, with one layer per size and the base size last. */
export function* exportNestSvg(
  tree: StyleTree,
  { lineKind, unit }: SvgOptions = DEFAULT_SVG_OPTIONS,
): Task<OutputFile> {
  const { placements, bounds } = yield* scaleProgress(
    layOutNest(tree.pieces, listNestSteps(tree.sizes), lineKind),
    0,
    0.5,
  );
  const sizes = sortForDrawing(tree.sizes);
  const layerIds = createLayerIds(sizes);

  function formatLayer(size: Size, index: number): string {
    const elements = placements.flatMap((placement) => [
      ...formatPieceSize(placement, size.step, lineKind),
      ...(size.step === BASE_STEP ? formatPieceAnnotations(placement, lineKind, unit) : []),
    ]);
    return formatContainer('g', getLayerAttributes(size, layerIds[index]), elements);
  }
  const layers = yield* scaleProgress(mapAsTask(sizes, formatLayer), 0.5, 1);

  const page = expandBounds(bounds, MARGIN_MM);
  const [left, top, width, height] = [
    page.minXMm,
    page.minYMm,
    getWidthMm(page),
    getHeightMm(page),
  ].map(formatCoordinate);
  const svg = formatContainer(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      'xmlns:inkscape': 'http://www.inkscape.org/namespaces/inkscape',
      width: `${width}mm`,
      height: `${height}mm`,
      viewBox: `${left} ${top} ${width} ${height}`,
    },
    [formatElement('title', {}, escapeXml(formatStyleTitle(tree.style))), ...layers],
  );
  return {
    name: `${formatFileStem(tree.style)}-nest.svg`,
    mimeType: 'image/svg+xml',
    uti: 'public.svg-image',
    content: `<?xml version="1.0" encoding="UTF-8"?>\n${svg}\n`,
  };
}

function getLayerAttributes({ name, step }: Size, id: string): XmlAttributes {
  return {
    id,
    'data-size': name,
    'inkscape:groupmode': 'layer',
    'inkscape:label': name,
    fill: 'none',
    stroke: getSizeColor(step),
    'stroke-width': step === BASE_STEP ? BASE_STROKE_WIDTH_MM : STROKE_WIDTH_MM,
    'stroke-linejoin': 'round',
  };
}

/** An id cannot contain white space, and replacing it can make two ids equal. */
function createLayerIds(sizes: readonly Size[]): string[] {
  const ids: string[] = [];
  for (const size of sizes) {
    const baseId = size.name.replace(/[\s\p{Cc}]/gu, '_');
    let id = baseId;
    for (let number = 2; ids.includes(id); number += 1) id = `${baseId}_${number}`;
    ids.push(id);
  }
  return ids;
}
