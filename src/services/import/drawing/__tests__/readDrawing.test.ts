import type { PatternDraft } from '@app-types/patternImport';
import { exportNestSvg } from '@services/export/nestSvg';
import { getFoldLines, isCutOnFold } from '@services/grading/folds';
import { buildTriangleStyle } from '@test/builders';
import {
  importSvgContent,
  importSvgText,
  listNames,
  listNotchCoordinates,
  measureOutline,
} from '@test/patternImports';
import { runTaskSync } from '@utils/task';

const PANEL = '<path d="M100 100h200v300h-200z"/>';

function drawPaths(...pathData: string[]): string {
  return pathData.map((data) => `<path d="${data}"/>`).join('');
}

function measureSelectedPieces({ pieces, unselectedPieceIds }: PatternDraft): number[][] {
  return pieces
    .filter(({ id }) => !unselectedPieceIds.includes(id))
    .map((piece) => measureOutline(piece));
}

describe('open paths', () => {
  it('are joined in any direction across small gaps', () => {
    const draft = importSvgContent(
      drawPaths('M0 0H200', 'M200 300V0', 'M0 0V149.9', 'M200 300H0V150.1'),
    );
    expect(measureSelectedPieces(draft)).toEqual([[200, 300]]);
  });

  it('form one piece around a line that divides it', () => {
    const { pieces } = importSvgContent(
      drawPaths('M0 150H200', 'M0 150V0H200V150', 'M0 150V300H200V150'),
    );
    expect(pieces.map((piece) => [measureOutline(piece), piece.markings.length])).toEqual([
      [[200, 300], 1],
    ]);
  });

  it('form two pieces that touch at a corner', () => {
    const draft = importSvgContent(
      drawPaths('M0 0H200V300', 'M0 0V300H200', 'M200 300H350V550', 'M200 300V550H350'),
    );
    expect(measureSelectedPieces(draft)).toEqual([
      [200, 300],
      [150, 250],
    ]);
  });

  it.each([
    ['one path', ['M0 0H200V300H0V1.5']],
    ['two paths', ['M0 0H200V150', 'M200 151.5V300H0V0']],
  ])('are closed across a gap of 1.5 mm in %s, with a warning', (_, pathData) => {
    expect(importSvgContent(drawPaths(...pathData)).warnings).toEqual([
      'Piece 1: gaps of up to 2 mm in the outline were closed.',
    ]);
  });

  it('are reported when they do not close', () => {
    expect(importSvgContent(PANEL + drawPaths('M500 0h200v300h-200v-290')).warnings).toEqual([
      expect.stringContaining('Left out: 1 other line'),
    ]);
  });

  it('form no piece inside a dart', () => {
    const draft = importSvgContent(
      drawPaths('M0 0H90L100 120L110 0H200V300H0Z', 'M90 0L100 120L110 0', 'M90 0H110'),
    );
    expect(draft.pieces).toHaveLength(1);
  });
});

describe('a sew line', () => {
  const PANEL_IN_CUT_LINE = PANEL + drawPaths('M90 90h220v350h-220z');

  it('is paired with the cut line around it', () => {
    const { pieces } = importSvgContent(PANEL_IN_CUT_LINE);
    expect(pieces).toMatchObject([{ markings: [{ kind: 'sewLine' }] }]);
    expect(measureOutline(pieces[0])).toEqual([220, 350]);
  });

  it('shows that the outline includes the allowance', () => {
    expect(importSvgContent(PANEL_IN_CUT_LINE)).toMatchObject({
      pieces: [{ isAllowanceIncluded: true }],
      isAllowanceUnknown: false,
    });
  });

  it('is paired with a cut line that is open along a labeled fold', () => {
    const { pieces } = importSvgContent(
      `${PANEL}${drawPaths('M100 100v-10h210v320h-210v-10')}<text x="150" y="200">Cut 1 on fold</text>`,
    );
    expect(pieces.map((piece) => [measureOutline(piece), isCutOnFold(piece)])).toEqual([
      [[210, 320], true],
    ]);
  });

  it('is not a second copy of the outline', () => {
    expect(importSvgContent(PANEL + PANEL).pieces).toMatchObject([
      { isAllowanceIncluded: false, markings: [] },
    ]);
  });

  it('is not a pocket position', () => {
    expect(importSvgContent(PANEL + drawPaths('M150 150h110v120h-110z')).pieces).toMatchObject([
      { markings: [{ kind: 'internalLine' }] },
    ]);
  });

  it('is not a smaller size in another layer', () => {
    const { content } = runTaskSync(exportNestSvg(buildTriangleStyle()));
    expect(listNames(importSvgText(String(content)).pieces)).toEqual([
      'Front S',
      'Front L',
      'Front M',
    ]);
  });
});

it.each([
  ['a background', '<rect width="100%" height="100%" fill="white"/>'],
  ['a border around several pieces', '<rect width="900" height="700"/>'],
  ['an A4 tile', '<rect x="200" y="250" width="210" height="297"/>'],
  ['a 10 cm square', '<rect x="800" width="100" height="100"/>'],
  [
    'a labeled box',
    '<rect x="800" width="120" height="70"/><text x="810" y="30">Test print</text>',
  ],
  [
    'a calibration grid',
    drawPaths(
      'M800 0h120v120h-120z',
      'M830 0v120m30 0V0m30 0v120',
      'M800 30h120m0 30H800m0 30h120',
    ),
  ],
  ['a stitching line that crosses the edge of a piece', drawPaths('M110 110h60v100L95 230z')],
])('lists %s without selecting it', (_, content) => {
  const draft = importSvgContent(content + PANEL + drawPaths('M500 100h250v400z'));
  expect([draft.pieces.length, measureSelectedPieces(draft)]).toEqual([
    3,
    [
      [200, 300],
      [250, 400],
    ],
  ]);
});

it('selects the smallest size of a nest that crosses the edge of the larger ones', () => {
  const sizes = drawPaths('M10 0h600v600z', 'M5 0h300v250z', 'M0 0h280v220z');
  expect(measureSelectedPieces(importSvgContent(sizes))).toContainEqual([280, 220]);
});

it('reads a short line on the outline as a notch', () => {
  expect(
    listNotchCoordinates(importSvgContent(PANEL + drawPaths('M300 180h-6')).pieces[0]),
  ).toEqual([[200, 80]]);
});

it('reads no notch from a short link of a longer line', () => {
  expect(
    listNotchCoordinates(
      importSvgContent(PANEL + drawPaths('M300 180h-6', 'M294 180l-60 5')).pieces[0],
    ),
  ).toEqual([]);
});

it('reads a V of two lines as one notch', () => {
  const { pieces } = importSvgContent(PANEL + drawPaths('M300 177l-6 3', 'M294 180l6 3'));
  expect(listNotchCoordinates(pieces[0])).toEqual([[200, 80]]);
});

it.each([
  ['a narrow piece', ['M0 0h12v300h-12z', 'M0 150h12']],
  ['the opening of a dart', ['M0 0H88L100 120L112 0H200V300H0Z', 'M88 0h12', 'M100 0h12']],
])('reads no notch from short lines across %s', (_, pathData) => {
  expect(listNotchCoordinates(importSvgContent(drawPaths(...pathData)).pieces[0])).toEqual([]);
});

describe('the data attributes of Seamly2D', () => {
  const CUT_LINE = '<g data-type="cutline"><path d="M100 100h200v300h-200"/></g>';
  const SEW_LINE = '<g data-type="seamline"><path d="M100 110h190v280h-190"/></g>';
  const FOLD_LINE = '<g data-type="fold_line"><path d="M100 400V100"/></g>';

  it.each([
    ['after', CUT_LINE + FOLD_LINE],
    ['before', FOLD_LINE + CUT_LINE],
  ])('give the fold from a fold line %s the cut line that it closes', (_, content) => {
    const [piece] = importSvgContent(content).pieces;
    expect(getFoldLines(piece, 0)).toMatchObject([{ start: { xMm: 0 }, end: { xMm: 0 } }]);
  });

  it('give a sew line that is open along the fold', () => {
    expect(importSvgContent(SEW_LINE + CUT_LINE + FOLD_LINE).pieces).toMatchObject([
      { isAllowanceIncluded: true, markings: [{ kind: 'sewLine' }] },
    ]);
  });

  it('give a warning for a fold that has no line', () => {
    expect(importSvgContent(`<g data-on-fold="true">${PANEL}</g>`).warnings).toEqual([
      expect.stringContaining('the file marks no fold'),
    ]);
  });

  it('give the cut quantity', () => {
    expect(importSvgContent(`<g data-quantity="2">${PANEL}</g>`).pieces[0].cutQuantity).toBe(2);
  });
});

it('reads no fold from the name of the group around a piece', () => {
  const content = `<g id="Foldover_cuff">${PANEL}${drawPaths('M100 100h200')}</g>`;
  expect(isCutOnFold(importSvgContent(content).pieces[0])).toBe(false);
});

it('reads a fold bracket that stands on an edge', () => {
  const bracket = '<path marker-start="url(#cutonfold)" d="M100 150h15v200h-15"/>';
  expect(isCutOnFold(importSvgContent(PANEL + bracket).pieces[0])).toBe(true);
});

it('reports a long label that mentions a fold which the drawing does not mark', () => {
  const label =
    '<text x="150" y="200">Cut 1 on the fold from the main fabric and from the lining</text>';
  expect(importSvgContent(PANEL + label).warnings).toEqual([
    expect.stringContaining('the file marks no fold'),
  ]);
});

it.each([
  ['Cut 2', 2, false],
  ['Cut 2 in lining', 2, false],
  ['Cut 1 pair', 2, true],
  ['Cut 2 (1 pair)', 2, true],
  ['Cut 2 mirrored', 2, true],
  ['Cut 15 mm from the edge', 1, false],
  ['Cut 5/8" from the edge', 1, false],
])('reads "%s" as a quantity of %d with mirrored %s', (text, cutQuantity, mirrored) => {
  expect(importSvgContent(`${PANEL}<text x="150" y="200">${text}</text>`).pieces).toMatchObject([
    { cutQuantity, mirrored },
  ]);
});

it('reads an arrow as the grainline', () => {
  expect(
    importSvgContent(PANEL + drawPaths('M200 150V350l-3 -8h6l-3 8')).pieces[0].grainline,
  ).toEqual({
    start: { xMm: 100, yMm: 50 },
    end: { xMm: 100, yMm: 250 },
  });
});

it.each([
  ['a layer label', `<g inkscape:label="Side &amp; back">${PANEL}</g>`, 'Side & back'],
  ['an Illustrator id', `<g id="Front_x2F_back_yoke">${PANEL}</g>`, 'Front/back yoke'],
  [
    'the text inside it',
    `<g id="layer1">${PANEL}</g><text x="150" y="200">&#196;rmel</text>`,
    'Ärmel',
  ],
  ...['Grain Line', 'Place on fold', '141.03 mm', 'cording', "UU'"].map((text) => [
    `the text after "${text}"`,
    `${PANEL}<text x="150" y="200">${text}</text><text x="150" y="220">Yoke</text>`,
    'Yoke',
  ]),
  [
    'text along a path inside it',
    `${PANEL}<defs><path id="a" d="M150 200h90"/></defs><text><textPath href="#a">Yoke</textPath></text>`,
    'Yoke',
  ],
  [
    'the group around its cut line',
    `<g data-name="Yoke"><g id="piece-1-cutline-1">${PANEL}</g></g>`,
    'Yoke',
  ],
  ['its number', `<g id="g12">${PANEL}</g>`, 'Piece 1'],
])('names a piece by %s', (_, content, expectedName) => {
  expect(listNames(importSvgContent(content).pieces)).toEqual([expectedName]);
});

it.each([
  ['quilt here', ['Piece 1', 'Piece 2']],
  ['Front', ['Front', 'Front 2']],
])('names two pieces that both say "%s" %j', (text, expectedNames) => {
  const labels = `<text x="150" y="200">${text}</text><text x="700" y="200">${text}</text>`;
  const { pieces } = importSvgContent(PANEL + drawPaths('M500 100h250v400z') + labels);
  expect(listNames(pieces)).toEqual(expectedNames);
});
