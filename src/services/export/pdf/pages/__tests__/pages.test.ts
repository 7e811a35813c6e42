import type { StyleTree } from '@app-types/style';
import { buildMeasurementSheet } from '@services/checks/measurementSheet';
import { PHYSICAL_SAMPLE_NOTICE } from '@services/records/labels';
import { loadExampleStyle } from '@services/styleFile/example';
import { buildSize, buildTriangleStyle } from '@test/builders';
import { addWidthMeasurement, buildSkirtStyle } from '@test/checkBuilders';
import { buildPageContext, buildPanel, listTextLines, listTexts } from '@test/pdfBuilders';
import { runTaskSync } from '@utils/task';

import type { Paper } from '../../pdfOptions';
import { drawCoverPages } from '../coverPages';
import { drawMeasurementPages } from '../measurementPages';
import { drawPieceGraphics } from '../pieceGraphics';
import { drawProjectorPage } from '../projectorPage';
import { drawTilePage } from '../tilePage';

function listTileTexts(pieces: StyleTree['pieces'], tileIndex: number, paper: Paper = 'a4') {
  const context = buildPageContext(buildTriangleStyle({ pieces }), { paper });
  return listTexts(drawTilePage(context.layout.tiles[tileIndex], context).graphics);
}

function isNeighborName(text: string): boolean {
  return text.startsWith('to ');
}

describe('the cover', () => {
  it.each([
    'Print at 100%',
    '50 mm',
    '2 in',
    'Page map',
    'Size legend and size chart',
    '1140',
    'Cut 2 (1 pair)',
    PHYSICAL_SAMPLE_NOTICE,
  ])('of the example has "%s"', (text) => {
    const [cover] = drawCoverPages(buildPageContext(loadExampleStyle()));
    expect(listTexts(cover.graphics)).toContain(text);
  });

  it('continues a cut list of 60 pieces on further pages', () => {
    const names = Array.from({ length: 60 }, (_, index) => `Panel ${index + 1}`);
    const pieces = names.map((name) => buildPanel(80, 80, { name }));
    const pages = drawCoverPages(buildPageContext(buildTriangleStyle({ pieces })));
    const texts = pages.flatMap((page) => listTexts(page.graphics));
    expect(texts.filter((text) => text.startsWith('Panel'))).toEqual(names);
  });
});

describe('a tile', () => {
  it('states its scale, row and column', () => {
    expect(listTileTexts([buildPanel(300, 400)], 2)).toContain(
      'Full scale (1:1) · Print at 100% on A4 · Row B, column 1 · 3 of 4',
    );
  });

  it('has its name in another corner when the piece label is at the bottom right', () => {
    const context = buildPageContext(buildTriangleStyle({ pieces: [buildPanel(300, 500)] }));
    const lines = listTextLines(drawTilePage(context.layout.tiles[0], context).graphics);
    expect(lines.find(({ text }) => text === 'A1')?.anchor.yMm).toBeLessThan(30);
  });

  it('names the pages that it joins', () => {
    const texts = listTileTexts([buildPanel(300, 400)], 2);
    expect(texts.filter(isNeighborName)).toEqual(['to A1', 'to B2']);
  });

  it('joins no other A0 sheet when its pieces are whole', () => {
    const texts = listTileTexts([buildPanel(700, 1000), buildPanel(700, 1000)], 0, 'a0');
    expect(texts.filter(isNeighborName)).toEqual([]);
  });

  it('names the piece that it lies inside when no line crosses it', () => {
    expect(listTileTexts([buildPanel(900, 1300)], 6)).toContain('This page is inside Front');
  });
});

describe('a projector page', () => {
  it.each([1, 0.25] as const)('has no text under 20 pt at scale %d', (scale) => {
    const context = buildPageContext(loadExampleStyle(), { paper: 'projector', scale });
    const { tiles, placements } = context.layout;
    const pieceGraphics = placements.flatMap(({ artwork }) => drawPieceGraphics(artwork, context));
    const sizesMm = [
      ...listTextLines(drawProjectorPage(tiles[0], context).graphics).map(
        ({ style }) => style.sizeMm,
      ),
      ...listTextLines(pieceGraphics).map(({ style }) => style.sizeMm * scale),
    ];
    expect(Math.min(...sizesMm)).toBeGreaterThan(7.05);
  });

  it.each([
    ['mm', '100 mm'],
    ['in', '4 in'],
  ] as const)('states the spacing of its grid in %s', (unit, spacing) => {
    const context = buildPageContext(buildTriangleStyle(), { paper: 'projector', unit });
    const { graphics } = drawProjectorPage(context.layout.tiles[0], context);
    expect(listTexts(graphics).join()).toContain(`Grid squares are ${spacing}`);
  });
});

describe('the measurement sheet', () => {
  it('has the value of each of 30 sizes, in order', () => {
    const steps = Array.from({ length: 30 }, (_, index) => index - 14);
    const sizes = steps.map((step) => buildSize(`Size ${step}`, step));
    const tree = addWidthMeasurement(buildSkirtStyle({ sizes }));
    const pages = runTaskSync(
      drawMeasurementPages(buildMeasurementSheet(tree), buildPageContext(tree)),
    );
    const texts = pages.flatMap((page) => listTexts(page.graphics));
    const widths = texts.filter((text) => /^\d{3}\.0$/.test(text));
    expect(widths).toEqual(steps.map((step) => `${300 + 10 * step}.0`));
  });
});
