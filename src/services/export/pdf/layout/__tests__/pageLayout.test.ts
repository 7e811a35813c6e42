import { loadExampleStyle } from '@services/styleFile/example';
import { buildPageContext, buildPanel, layOutPieces } from '@test/pdfBuilders';
import { buildMarking, buildShape } from '@test/shapeBuilders';

import type { PageLayout } from '../pageLayout';
import { formatTileName } from '../tiles';

function listTileNames({ tiles }: PageLayout): string {
  return tiles.map(formatTileName).join(' ');
}

// An A4 tile holds 188 x 268 mm, and an A0 tile 819 x 1112 mm.
describe('layOutPages', () => {
  it('names tiles by row letter and column number, in reading order', () => {
    expect(listTileNames(layOutPieces([buildPanel(300, 400)]))).toBe('A1 A2 B1 B2');
  });

  it('omits the tiles in the opening of a U-shaped piece', () => {
    const piece = buildShape('0,0 100,0 100,600 400,600 400,0 500,0 500,700 0,700');
    expect(listTileNames(layOutPieces([piece]))).toBe('A1 A3 B1 B3 C1 C2 C3');
  });

  it('keeps a tile that lies wholly inside a piece', () => {
    const { tiles } = layOutPieces([buildPanel(900, 1300)]);
    expect(tiles.find((tile) => formatTileName(tile) === 'B2')?.isInterior).toBe(true);
  });

  it('covers a marking outside the outline', () => {
    const markings = [buildMarking('drillHole', [[450, 50]])];
    expect(listTileNames(layOutPieces([buildPanel(100, 100, { markings })]))).toBe('A1 A3');
  });

  it('tiles a piece at negative coordinates from the first page', () => {
    const piece = buildShape('-900,-800 -600,-800 -600,-400 -900,-400');
    expect(listTileNames(layOutPieces([piece]))).toBe('A1 A2 B1 B2');
  });

  it.each([
    ['cut', 2],
    ['sew', 1],
  ] as const)('makes room for the %s line', (lineKind, pageCount) => {
    const piece = buildPanel(175, 100, { seamAllowanceMm: 10 });
    expect(layOutPieces([piece], { lineKind }).tiles).toHaveLength(pageCount);
  });

  it.each([
    [1, 16],
    [0.5, 4],
    [0.25, 1],
  ] as const)('at scale %d puts a 700 x 1000 piece on %d pages', (scale, pageCount) => {
    expect(layOutPieces([buildPanel(700, 1000)], { scale }).tiles).toHaveLength(pageCount);
  });

  it('shares one page between four small pieces', () => {
    const pieces = Array.from({ length: 4 }, () => buildPanel(80, 120));
    expect(layOutPieces(pieces).tiles).toHaveLength(1);
  });

  it('packs the seven sizes of the example on at most 26 A4 pages', () => {
    expect(buildPageContext(loadExampleStyle()).layout.tiles.length).toBeLessThanOrEqual(26);
  });

  it('does not split a piece that fits one A0 sheet', () => {
    const pieces = Array.from({ length: 3 }, () => buildPanel(500, 1000));
    const { tiles } = layOutPieces(pieces, { paper: 'a0' });
    expect(tiles.map((tile) => tile.placementIndexes.size)).toEqual([1, 1, 1]);
  });

  it('rotates a wide piece to fit one A0 sheet', () => {
    expect(layOutPieces([buildPanel(1000, 300)], { paper: 'a0' }).tiles).toHaveLength(1);
  });

  it.each([
    [4, 1],
    [5, 2],
  ])('puts %d pieces of 2.3 m on %d projector pages', (pieceCount, pageCount) => {
    const pieces = Array.from({ length: pieceCount }, () => buildPanel(2300, 2300));
    expect(layOutPieces(pieces, { paper: 'projector' }).tiles).toHaveLength(pageCount);
  });

  it('keeps the number of a piece when an earlier one is not chosen', () => {
    const pieces = [buildPanel(100, 100), buildPanel(100, 100)];
    const layout = layOutPieces(pieces, { pieceIds: new Set([pieces[1].id]) });
    expect(layout.placements.map(({ artwork }) => layout.getPieceNumber(artwork.piece))).toEqual([
      2,
    ]);
  });

  it('accepts 500 pages', () => {
    expect(layOutPieces([buildPanel(4680, 5340)]).tiles).toHaveLength(500);
  });

  it('refuses 501 pages', () => {
    expect(() => layOutPieces([buildPanel(4680, 5340), buildPanel(100, 100)])).toThrow(
      'This takes at least 501 pages, and the limit is 500. Choose fewer pieces or larger paper.',
    );
  });

  it('refuses a piece of one square kilometer from its area alone', () => {
    expect(() => layOutPieces([buildPanel(1_000_000, 1_000_000)])).toThrow('19,847,571 pages');
  });

  it.each([
    [{ sizeIds: new Set<string>() }, 'Choose at least one size.'],
    [{ pieceIds: new Set<string>() }, 'Choose at least one piece.'],
  ])('refuses the empty selection %o', (overrides, message) => {
    expect(() => layOutPieces([buildPanel(100, 100)], overrides)).toThrow(message);
  });
});
