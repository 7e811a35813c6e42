import type { Size } from '@app-types/style';
import { formatAllowanceNote, formatCutInstruction } from '@services/nest/pieceLabel';
import { CHART_COLUMN_LABELS, CHART_COLUMNS } from '@services/records/labels';
import { formatLength } from '@services/units/formatLength';

import { getSizeStroke } from './lineStyles';
import type { PageContext } from './pageContext';
import { LINE_SAMPLE_LENGTH_MM } from './sizeLegend';
import { BLANK_CELL, layOutTable } from './table';
import type { Block, Section } from '../graphics/blocks';
import { drawHorizontalLine } from '../graphics/graphics';

const LINE_SAMPLE_HEIGHT_MM = 4;

/** The size legend and the size chart in one table. */
export function layOutSizeTable(context: PageContext): Section {
  const { unit } = context.options;
  const columns = [
    { heading: 'Size', relativeWidth: 34, isBold: true },
    { heading: 'Line', relativeWidth: 38 },
    ...CHART_COLUMNS.map((column) => ({
      heading: `${CHART_COLUMN_LABELS[column]} (${unit})`,
      relativeWidth: 28,
      isNumeric: true,
    })),
  ];
  const rows = context.layout.selection.sizes.map((size) => [
    size.name,
    layOutLineSample(size, context),
    ...CHART_COLUMNS.map((column) => {
      const lengthMm = size[column];
      return lengthMm === null ? BLANK_CELL : formatLength(lengthMm, unit);
    }),
  ]);
  return layOutTable({ title: 'Size legend and size chart', columns, rows }, context);
}

export function layOutCutList(context: PageContext): Section {
  const { layout, options } = context;
  const columns = [
    { heading: 'No.', relativeWidth: 9 },
    { heading: 'Piece', relativeWidth: 69, isBold: true },
    { heading: 'Cut', relativeWidth: 42 },
    { heading: 'Seam allowance', relativeWidth: 62 },
  ];
  const rows = layout.selection.pieces.map((piece) => [
    String(layout.getPieceNumber(piece)),
    piece.name,
    formatCutInstruction(piece),
    formatAllowanceNote(piece, options.lineKind, options.unit),
  ]);
  return layOutTable({ title: 'Cut list', columns, rows }, context);
}

function layOutLineSample({ step }: Size, context: PageContext): Block {
  const start = { xMm: 0, yMm: LINE_SAMPLE_HEIGHT_MM / 2 };
  const stroke = getSizeStroke('boundary', step, context);
  return {
    graphics: [drawHorizontalLine(start, LINE_SAMPLE_LENGTH_MM, stroke)],
    heightMm: LINE_SAMPLE_HEIGHT_MM,
  };
}
