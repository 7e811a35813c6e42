import type { OutputFile } from '@app-types/files';
import type { LengthUnit } from '@app-types/settings';
import type { StyleTree } from '@app-types/style';
import { buildMeasurementSheet } from '@services/checks/measurementSheet';
import { expandBounds } from '@services/geometry/bounds';
import { formatStyleTitle } from '@services/records/labels';
import { UserError } from '@services/validation/userError';
import { mapAsTask, runTaskSync, scaleProgress, type Task } from '@utils/task';

import { formatFileStem } from '../fileNames';
import { createPdfWriter, type PdfWriter } from './file/pdfWriter';
import { type LoadFontBytes, loadTypeface, type Typeface } from './file/typeface';
import { layOutPages } from './layout/pageLayout';
import { drawCoverPages } from './pages/coverPages';
import { drawMeasurementPages } from './pages/measurementPages';
import type { PageContext } from './pages/pageContext';
import { drawPieceGraphics } from './pages/pieceGraphics';
import { drawProjectorPage, GRID_LAYER_NAME } from './pages/projectorPage';
import { drawTilePage } from './pages/tilePage';
import { PAPER_FORMATS } from './paperFormats';
import { type PdfOptions, SCALE_LABELS } from './pdfOptions';
import { replaceUnprintableNames } from './printableNames';

/** A reader clips a piece's drawing to its stated bounds, which must allow for line widths. */
const PIECE_CLIP_MARGIN_MM = 25;

type TaskRunner = <Result>(task: Task<Result>) => Result | Promise<Result>;

/** Every size and piece at full scale with seam allowance, on Letter for inches and otherwise A4. */
export function getDefaultPdfOptions(tree: StyleTree, unit: LengthUnit = 'mm'): PdfOptions {
  return {
    paper: unit === 'in' ? 'letter' : 'a4',
    sizeIds: new Set(tree.sizes.map((size) => size.id)),
    pieceIds: new Set(tree.pieces.map((piece) => piece.id)),
    lineKind: 'cut',
    scale: 1,
    unit,
    hasMeasurementSheet: false,
  };
}

/** `tree` must pass the audit. Rejects with a `UserError` when the page layout is refused. */
export async function exportPdf(
  tree: StyleTree,
  options: PdfOptions,
  loadFontBytes: LoadFontBytes,
  runTask: TaskRunner = runTaskSync,
): Promise<OutputFile> {
  // A reader shows the title and the layer names in its own fonts, so they keep every character.
  const layerNames = tree.sizes.filter(({ id }) => options.sizeIds.has(id)).map(({ name }) => name);
  if (options.paper === 'projector') layerNames.push(GRID_LAYER_NAME);

  const typeface = await loadTypeface(loadFontBytes);
  const writer = await createPdfWriter(formatStyleTitle(tree.style), layerNames, typeface);
  await runTask(writeContent(writer, tree, options, typeface));
  return {
    name: formatPdfFileName(tree, options),
    mimeType: 'application/pdf',
    uti: 'com.adobe.pdf',
    content: await writer.finishFile(),
  };
}

function* writeContent(
  writer: PdfWriter,
  tree: StyleTree,
  options: PdfOptions,
  { hasCharacter, measureText }: Typeface,
): Task<void> {
  const printableTree = replaceUnprintableNames(tree, hasCharacter).tree;
  const layout = yield* scaleProgress(layOutPages(printableTree, options), 0, 0.2);
  if (layout.status === 'refused') throw new UserError(layout.message);

  const context = { layout, options, measureText };
  yield* scaleProgress(writePieces(writer, context), 0.2, 0.8);
  yield* scaleProgress(writePatternPages(writer, context), 0.8, 0.95);
  if (options.hasMeasurementSheet) {
    yield* scaleProgress(writeMeasurementPages(writer, printableTree, context), 0.95, 1);
  }
}

function* writePieces(writer: PdfWriter, context: PageContext): Task<void> {
  yield* mapAsTask(context.layout.placements, ({ artwork }) => {
    const clipBounds = expandBounds(artwork.bounds, PIECE_CLIP_MARGIN_MM);
    writer.addPiece(drawPieceGraphics(artwork, context), clipBounds);
  });
}

function* writePatternPages(writer: PdfWriter, context: PageContext): Task<void> {
  const isProjector = context.options.paper === 'projector';
  if (!isProjector) drawCoverPages(context).forEach(writer.addPage);
  const drawPage = isProjector ? drawProjectorPage : drawTilePage;
  yield* mapAsTask(context.layout.tiles, (tile) => writer.addPage(drawPage(tile, context)));
}

/** Seams and measurements span pieces, so the sheet covers all pieces in the chosen sizes. */
function* writeMeasurementPages(
  writer: PdfWriter,
  tree: StyleTree,
  context: PageContext,
): Task<void> {
  const sheet = buildMeasurementSheet({ ...tree, sizes: context.layout.selection.sizes });
  const pages = yield* scaleProgress(drawMeasurementPages(sheet, context), 0, 0.5);
  yield* scaleProgress(mapAsTask(pages, writer.addPage), 0.5, 1);
}

/** "Bodice-A4.pdf" or "Bodice-A4-half-scale.pdf". */
function formatPdfFileName({ style }: StyleTree, { paper, scale }: PdfOptions): string {
  const scaleWords = scale === 1 ? [] : SCALE_LABELS[scale].toLowerCase().split(' ');
  return `${[formatFileStem(style), PAPER_FORMATS[paper].label, ...scaleWords].join('-')}.pdf`;
}
