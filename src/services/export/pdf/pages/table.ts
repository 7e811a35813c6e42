import { ORIGIN } from '@services/geometry/vectors';
import { printColors } from '@theme/printColors';
import { sumBy } from '@utils/arrays';

import { getContentExtent, layOutHeading } from './documentPages';
import type { PageContext } from './pageContext';
import { type Block, createSpacer, type Section, stackBlocks } from '../graphics/blocks';
import {
  createTextStyle,
  drawHorizontalLine,
  drawRectangle,
  type TextStyle,
  translateGraphics,
} from '../graphics/graphics';
import { createBounds } from '../graphics/rectangles';
import { layOutParagraphs } from '../graphics/textLayout';

export const BLANK_CELL = '–';

const PADDING_MM = { horizontal: 1.5, vertical: 0.55 };
const HEADING_STYLE = createTextStyle(7.5, 'bold', printColors.mutedText);
const CELL_STYLE = createTextStyle(8.5);
const BOLD_CELL_STYLE = createTextStyle(8.5, 'bold');
const RULE_STROKE = { color: printColors.rule, widthMm: 0.15 };

interface Column {
  readonly heading: string;
  /** Relative to the other columns. The table fills the width of the page. */
  readonly relativeWidth: number;
  readonly isNumeric?: boolean;
  readonly isBold?: boolean;
}

/** Text, which wraps, or a drawing. */
type Cell = string | Block;

interface Table {
  readonly title: string;
  readonly columns: readonly Column[];
  readonly rows: readonly (readonly Cell[])[];
}

export function layOutTable({ title, columns, rows }: Table, context: PageContext): Section {
  const { widthMm } = getContentExtent(context);
  const headings = columns.map((column) => column.heading);
  const { graphics, heightMm } = layOutRow(headings, columns, context, HEADING_STYLE);
  const background = drawRectangle(createBounds(ORIGIN, { widthMm, heightMm }), {
    fillColor: printColors.panel,
  });
  return {
    header: stackBlocks([
      layOutHeading(title, context),
      createSpacer(1),
      { graphics: [background, ...graphics], heightMm },
    ]),
    rows: rows.map((cells) => layOutRow(cells, columns, context)),
  };
}

function layOutRow(
  cells: readonly Cell[],
  columns: readonly Column[],
  context: PageContext,
  rowStyle?: TextStyle,
): Block {
  const { widthMm } = getContentExtent(context);
  const unitWidthMm = widthMm / sumBy(columns, (column) => column.relativeWidth);
  const cellBlocks = columns.map(({ relativeWidth, isNumeric, isBold }, index): Block => {
    const cell = cells[index];
    const columnLeftMm =
      unitWidthMm * sumBy(columns.slice(0, index), (column) => column.relativeWidth);
    const textWidthMm = unitWidthMm * relativeWidth - 2 * PADDING_MM.horizontal;
    const style = rowStyle ?? (isBold ? BOLD_CELL_STYLE : CELL_STYLE);
    const alignment = isNumeric ? 'right' : 'left';
    const block =
      typeof cell === 'string'
        ? layOutParagraphs([{ text: cell, style }], textWidthMm, context.measureText, alignment)
        : cell;
    const xMm = columnLeftMm + PADDING_MM.horizontal + (isNumeric ? textWidthMm : 0);
    return {
      graphics: [translateGraphics(block.graphics, { xMm, yMm: PADDING_MM.vertical })],
      heightMm: block.heightMm + 2 * PADDING_MM.vertical,
    };
  });
  const heightMm = Math.max(...cellBlocks.map((block) => block.heightMm));
  const rule = drawHorizontalLine({ xMm: 0, yMm: heightMm }, widthMm, RULE_STROKE);
  return { graphics: [...cellBlocks.flatMap((block) => block.graphics), rule], heightMm };
}
