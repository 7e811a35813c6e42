import { hasSeparateCutLine } from '@services/cutLine/allowance';
import { printColors } from '@theme/printColors';
import { sumBy } from '@utils/arrays';
import { formatCount, joinCaption } from '@utils/text';

import {
  type Block,
  computeSectionHeightMm,
  createSpacer,
  type Section,
  stackBlocks,
} from '../graphics/blocks';
import { createTextStyle, type Page } from '../graphics/graphics';
import { layOutParagraphs } from '../graphics/textLayout';
import { PAPER_FORMATS } from '../paperFormats';
import { formatScale } from '../pdfOptions';
import { layOutCutList, layOutSizeTable } from './coverTables';
import {
  drawDocumentPages,
  getContentExtent,
  layOutHeading,
  layOutDocumentHeader,
} from './documentPages';
import { formatChosenSizes, type PageContext } from './pageContext';
import { layOutPageMap } from './pageMap';
import {
  drawTestSquares,
  LARGER_TEST_SQUARE_MM,
  PAPER_TEST_SQUARE_STYLE,
  TEST_SQUARES_LENGTH_MM,
} from './testSquares';

const COLUMN_GAP_MM = 8;
const BODY_STYLE = createTextStyle(8.5, 'regular', printColors.mutedText);
/** A map of more pages than this is repeated on a page of its own. */
const MAX_SMALL_MAP_TILE_COUNT = 60;
const LARGE_MAP_HEIGHT_MM = 180;
const MAX_INSTRUCTIONS_HEIGHT_MM = 140;

export function drawCoverPages(context: PageContext): Page[] {
  const header = layOutDocumentHeader('Sewing pattern', formatSummary(context), context);
  const tables = [layOutSizeTable(context), layOutCutList(context)];
  const freeHeightMm =
    getContentExtent(context).heightMm - sumBy([header, ...tables], computeSectionHeightMm);
  const instructionsHeightMm = Math.max(
    TEST_SQUARES_LENGTH_MM,
    Math.min(MAX_INSTRUCTIONS_HEIGHT_MM, Math.floor(freeHeightMm)),
  );
  const sections = [header, layOutInstructions(instructionsHeightMm, context), ...tables];
  if (context.layout.tiles.length > MAX_SMALL_MAP_TILE_COUNT)
    sections.push(layOutLargeMap(context));
  return drawDocumentPages('Cover', sections, context);
}

function formatSummary({ layout, options }: PageContext): string {
  return joinCaption(
    layout.selection.style.revisionLabel,
    formatChosenSizes(layout),
    formatCount(layout.selection.pieces.length, 'piece'),
    formatCount(layout.tiles.length, `${PAPER_FORMATS[options.paper].label} page`),
    formatScale(options.scale),
  );
}

/** The instructions over the page map, beside the test squares. */
function layOutInstructions(heightMm: number, context: PageContext): Section {
  const squaresLeftMm = getContentExtent(context).widthMm - LARGER_TEST_SQUARE_MM;
  const widthMm = squaresLeftMm - COLUMN_GAP_MM;
  function layOutTopic(heading: string, text: string): Block[] {
    const body = layOutParagraphs([{ text, style: BODY_STYLE }], widthMm, context.measureText);
    return [layOutHeading(heading, context), body, createSpacer(2.5)];
  }

  const text = stackBlocks([
    ...layOutTopic('Print at 100%', describePrinting(context)),
    ...layOutTopic('Page map', `${describeAssembly(context)} ${describeLines(context)}`),
  ]);
  const map = layOutPageMap(context.layout, { widthMm, heightMm: heightMm - text.heightMm });
  const squares = drawTestSquares(
    { xMm: squaresLeftMm, yMm: 0 },
    { xMm: 0, yMm: 1 },
    PAPER_TEST_SQUARE_STYLE,
  );
  const graphics = [...stackBlocks([text, map]).graphics, ...squares];
  return { header: { graphics, heightMm }, rows: [] };
}

function layOutLargeMap(context: PageContext): Section {
  const extent = { ...getContentExtent(context), heightMm: LARGE_MAP_HEIGHT_MM };
  return {
    header: stackBlocks([layOutHeading('Page map, enlarged', context), createSpacer(1)]),
    rows: [layOutPageMap(context.layout, extent)],
  };
}

function describePrinting({ options }: PageContext): string {
  const check =
    options.paper === 'a0'
      ? 'This cover is A4 and the pattern is A0. Measure a test square on each A0 page.'
      : 'Print this page first and measure a test square.';
  const warning =
    options.scale === 1 ? '' : ' The pieces are reduced for study, but the test squares are not.';
  return `Choose “Actual size” or 100%, never “Fit to page”, and print on one side. ${check}${warning}`;
}

function describeAssembly({ options }: PageContext): string {
  return options.paper === 'a0'
    ? 'Join pages only where their edges have diamonds.'
    : 'Rows have letters and columns have numbers. Trim the right and bottom edges along the gray line, then match the diamonds.';
}

function describeLines({ layout, options }: PageContext): string {
  const { pieces, sizes } = layout.selection;
  if (options.lineKind === 'sew' && pieces.some((piece) => hasSeparateCutLine(piece))) {
    return 'Add seam allowance where the cut list says that it is not included.';
  }

  const roles = layout.placements.flatMap(({ artwork }) =>
    artwork.largestSize.lineSets.map(({ role }) => role),
  );
  if (sizes.length === 1 && roles.includes('sewLine')) {
    return 'Cut on the solid line and sew on the dashed line.';
  }
  return [
    'Cut on the line of your size.',
    ...(roles.includes('sewLine') ? ['Pale lines are sew lines.'] : []),
    ...(roles.includes('dartTip') ? ['Darts end in a dot.'] : []),
  ].join(' ');
}
