import { strToU8, zlibSync } from 'fflate';
import type { PDFContext, PDFDocument, PDFRef } from 'pdf-lib';

import type { Bounds } from '@app-types/geometry';
import { roundToDecimals } from '@utils/numbers';

import type { Graphic, Page } from '../graphics/graphics';
import { MM_PER_POINT } from '../paperFormats';
import { formatGraphics, formatLayerKey, formatPageContent, formatPieceKey } from './contentStream';
import { createFontDictionary } from './fontDictionary';
import { loadPdfLib } from './libraries';
import type { Typeface } from './typeface';

const CREATOR_NAME = 'Sizerun';
const PAGE_SIZE_DECIMAL_COUNT = 4;

type StreamEntries = Parameters<PDFContext['stream']>[1];

export interface PdfWriter {
  /** Stores the drawing of the next placement. Call it for each before adding a page. */
  addPiece(graphics: readonly Graphic[], bounds: Bounds): void;
  addPage(page: Page): void;
  finishFile(): Promise<Uint8Array>;
}

export async function createPdfWriter(
  title: string,
  layerNames: readonly string[],
  typeface: Typeface,
): Promise<PdfWriter> {
  const pdf = await createDocument(title);
  const { context } = pdf;
  const fontRefs = { regular: context.nextRef(), bold: context.nextRef() };
  const resources = { Font: fontRefs, Properties: addLayers(pdf, layerNames) };
  const pieceRefs: PDFRef[] = [];

  function addStream(content: string, entries: StreamEntries = {}): PDFRef {
    const bytes = zlibSync(strToU8(content), { level: 1 });
    return context.register(context.stream(bytes, { ...entries, Filter: 'FlateDecode' }));
  }

  return {
    addPiece(graphics, { minXMm, minYMm, maxXMm, maxYMm }) {
      const formRef = addStream(formatGraphics(graphics, typeface), {
        Type: 'XObject',
        Subtype: 'Form',
        BBox: [minXMm, minYMm, maxXMm, maxYMm],
        Resources: resources,
      });
      pieceRefs.push(formRef);
    },

    addPage(page) {
      const { PDFName } = loadPdfLib();
      const { node } = pdf.addPage([convertToPoints(page.widthMm), convertToPoints(page.heightMm)]);
      const XObject = Object.fromEntries(
        listPlacementIndexes(page.graphics).map((index) => [
          formatPieceKey(index),
          pieceRefs[index],
        ]),
      );
      node.set(PDFName.Resources, context.obj({ ...resources, XObject }));
      node.set(PDFName.Contents, addStream(formatPageContent(page, typeface)));
    },

    finishFile() {
      context.assign(fontRefs.regular, createFontDictionary(context, typeface.faces.regular));
      context.assign(fontRefs.bold, createFontDictionary(context, typeface.faces.bold));
      return pdf.save({ useObjectStreams: false });
    },
  };
}

async function createDocument(title: string): Promise<PDFDocument> {
  const pdfLib = loadPdfLib();
  const pdf = await pdfLib.PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  pdf.setCreator(CREATOR_NAME);
  const preferences = pdf.catalog.getOrCreateViewerPreferences();
  preferences.setPrintScaling(pdfLib.PrintScaling.None);
  preferences.setDuplex(pdfLib.Duplex.Simplex);
  return pdf;
}

/** Adds an optional content group per name, and returns the resource dictionary of them all. */
function addLayers({ context, catalog }: PDFDocument, layerNames: readonly string[]): PDFRef {
  const { PDFHexString, PDFName } = loadPdfLib();
  const layerRefs = layerNames.map((name) =>
    context.register(context.obj({ Type: 'OCG', Name: PDFHexString.fromText(name) })),
  );
  catalog.set(
    PDFName.of('OCProperties'),
    context.obj({ OCGs: layerRefs, D: { Order: layerRefs, ON: layerRefs } }),
  );
  const entries = layerRefs.map((layerRef, index) => [formatLayerKey(index), layerRef] as const);
  return context.register(context.obj(Object.fromEntries(entries)));
}

function listPlacementIndexes(graphics: readonly Graphic[]): number[] {
  return graphics.flatMap((graphic) => {
    if (graphic.kind === 'group') return listPlacementIndexes(graphic.children);
    return graphic.kind === 'piece' ? [graphic.placementIndex] : [];
  });
}

function convertToPoints(lengthMm: number): number {
  return roundToDecimals(lengthMm / MM_PER_POINT, PAGE_SIZE_DECIMAL_COUNT);
}
