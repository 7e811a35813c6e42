import type { Piece, StyleTree } from '@app-types/style';
import { getDefaultPdfOptions } from '@services/export/pdf/exportPdf';
import type { Graphic, TextLine } from '@services/export/pdf/graphics/graphics';
import { estimateTextWidthMm } from '@services/export/pdf/graphics/textLayout';
import type { PageContext } from '@services/export/pdf/pages/pageContext';
import type { PdfOptions } from '@services/export/pdf/pdfOptions';
import { type PagePlan, planPages } from '@services/export/pdf/plan/planPages';
import { runTaskSync } from '@utils/task';

import { buildTriangleStyle } from './builders';
import { buildShape } from './shapeBuilders';

/** An ungraded rectangle without allowance. */
export function buildPanel(widthMm: number, heightMm: number, overrides?: Partial<Piece>): Piece {
  const coordinates = `0,0 ${widthMm},0 ${widthMm},${heightMm} 0,${heightMm}`;
  return buildShape(coordinates, {}, { seamAllowanceMm: 0, ...overrides });
}

/** Throws the message of a refused plan. */
export function buildPageContext(tree: StyleTree, overrides?: Partial<PdfOptions>): PageContext {
  const options = { ...getDefaultPdfOptions(tree), ...overrides };
  const plan = runTaskSync(planPages(tree, options));
  if (plan.status === 'refused') throw new Error(plan.message);
  return { plan, options, measureText: estimateTextWidthMm };
}

/** Plans `pieces` in sizes S, M and L. */
export function planPieces(pieces: Piece[], overrides?: Partial<PdfOptions>): PagePlan {
  return buildPageContext(buildTriangleStyle({ pieces }), overrides).plan;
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
