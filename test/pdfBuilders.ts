import type { Piece, StyleTree } from '@app-types/style';
import { getDefaultPdfOptions } from '@services/export/pdf/exportPdf';
import type { Graphic, TextLine } from '@services/export/pdf/graphics/graphics';
import { estimateTextWidthMm } from '@services/export/pdf/graphics/textLayout';
import { type PageLayout, layOutPages } from '@services/export/pdf/layout/pageLayout';
import type { PageContext } from '@services/export/pdf/pages/pageContext';
import type { PdfOptions } from '@services/export/pdf/pdfOptions';
import { runTaskSync } from '@utils/task';

import { buildTriangleStyle } from './builders';
import { buildShape } from './shapeBuilders';

/** An ungraded rectangle without allowance. */
export function buildPanel(widthMm: number, heightMm: number, overrides?: Partial<Piece>): Piece {
  const coordinates = `0,0 ${widthMm},0 ${widthMm},${heightMm} 0,${heightMm}`;
  return buildShape(coordinates, {}, { seamAllowanceMm: 0, ...overrides });
}

/** Throws the message of a refused layout. */
export function buildPageContext(tree: StyleTree, overrides?: Partial<PdfOptions>): PageContext {
  const options = { ...getDefaultPdfOptions(tree), ...overrides };
  const layout = runTaskSync(layOutPages(tree, options));
  if (layout.status === 'refused') throw new Error(layout.message);
  return { layout, options, measureText: estimateTextWidthMm };
}

/** Lays out `pieces` in sizes S, M and L. */
export function layOutPieces(pieces: Piece[], overrides?: Partial<PdfOptions>): PageLayout {
  return buildPageContext(buildTriangleStyle({ pieces }), overrides).layout;
}

export function listTextLines(graphics: readonly Graphic[]): TextLine[] {
  return graphics.flatMap((graphic) => {
    if (graphic.kind === 'group') return listTextLines(graphic.children);
    return graphic.kind === 'text' ? [graphic] : [];
  });
}

export function listTexts(graphics: readonly Graphic[]): string[] {
  return listTextLines(graphics).map((line) => line.text);
}
