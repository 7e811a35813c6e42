import * as fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { StyleTree } from '@app-types/style';
import { styleTrees } from '@test/arbitraries/styleTrees';
import { buildSize, buildStyle, buildTriangleStyle } from '@test/builders';
import {
  buildCurvedEdge,
  buildMarking,
  buildNotch,
  buildRectangle,
  FOLD_EDGE,
  parsePairs,
  toPosition,
} from '@test/shapeBuilders';
import { runTaskSync } from '@utils/task';

import { exportNestSvg, type SvgOptions } from '../nestSvg';

type Attributes = Record<string, string>;
type Layer = Attributes & { path: Attributes[]; text?: { tspan: Attributes[] }[] };

const WITH_CUT_LINES: SvgOptions = { lineKind: 'cut', unit: 'mm' };

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
  isArray: (tagName) => ['g', 'path', 'text', 'tspan'].includes(tagName),
});

function exportText(overrides: Partial<StyleTree>, options?: SvgOptions): string {
  return runTaskSync(exportNestSvg(buildTriangleStyle(overrides), options)).content as string;
}

function exportSvg(
  overrides: Partial<StyleTree> = {},
  options?: SvgOptions,
): Attributes & { g: Layer[] } {
  return parser.parse(exportText(overrides, options), true).svg;
}

function listLabelLines(layer: Layer): string[] | undefined {
  return layer.text?.[0].tspan.map((span) => span['#text']);
}

describe('exportNestSvg', () => {
  it('sets the name, MIME type and UTI', () => {
    expect(runTaskSync(exportNestSvg(buildTriangleStyle()))).toMatchObject({
      name: 'Bodice-nest.svg',
      mimeType: 'image/svg+xml',
      uti: 'public.svg-image',
    });
  });

  it('fits the page to all sizes plus 10 mm, with one unit per mm', () => {
    expect(exportText({})).toContain('width="225mm" height="320mm" viewBox="-10 -10 225 320"');
  });

  it('has one group per size, with the base last and heaviest', () => {
    expect(exportSvg().g).toMatchObject([
      { id: 'S', fill: 'none', 'stroke-width': '0.35' },
      { id: 'L', fill: 'none', 'stroke-width': '0.35' },
      { id: 'M', fill: 'none', 'stroke-width': '0.8' },
    ]);
  });

  it('nests no group inside a size', () => {
    expect(exportText({}, WITH_CUT_LINES).match(/<g /g)).toHaveLength(3);
  });

  it('gives each of the 31 steps its own color', () => {
    const sizes = Array.from({ length: 31 }, (_, index) => buildSize(String(index), index - 15));
    expect(new Set(exportSvg({ sizes }).g.map((layer) => layer.stroke)).size).toBe(31);
  });

  it('keeps the color of a size when another is added', () => {
    const sizes = [buildSize('M', 0), buildSize('L', 1)];
    expect(exportSvg({ sizes: [buildSize('S', -1), ...sizes] }).g[1].stroke).toBe(
      exportSvg({ sizes }).g[0].stroke,
    );
  });

  it('writes each outline as a closed, tagged path', () => {
    expect(exportSvg().g[1].path).toEqual([
      {
        'data-role': 'outline',
        'data-piece': 'Front',
        'data-seam-allowance-mm': '10',
        d: 'M0 0 L205 0 L200 300 Z',
      },
    ]);
  });

  it('applies the layout to the coordinates', () => {
    expect(exportSvg({ pieces: [buildRectangle(), buildRectangle()] }).g[0].path[1].d).toBe(
      'M220 0 L420 0 L420 300 L220 300 Z',
    );
  });

  it('writes a curve as cubic Bezier segments', () => {
    const pieces = [buildRectangle({ B: buildCurvedEdge([[230, 150]]) })];
    expect(exportSvg({ pieces }).g[0].path[0].d).toBe(
      'M0 0 L200 0 C215 50 230 100 230 150 C230 200 215 250 200 300 L0 300 Z',
    );
  });

  it('makes each size an Inkscape layer with its exact name', () => {
    expect(exportSvg({ sizes: [buildSize('UK 12', 0)] }).g[0]).toMatchObject({
      id: 'UK_12',
      'data-size': 'UK 12',
      'inkscape:label': 'UK 12',
      'inkscape:groupmode': 'layer',
    });
  });

  it('keeps ids unique after replacing white space', () => {
    const sizes = [buildSize('UK 8', -2), buildSize('UK_8', -1), buildSize('UK\u00A08', 0)];
    expect(exportSvg({ sizes }).g.map((layer) => layer.id)).toEqual(['UK_8', 'UK_8_2', 'UK_8_3']);
  });

  it('labels a piece in the base group only', () => {
    expect(exportSvg().g.map(listLabelLines)).toEqual([
      undefined,
      undefined,
      ['Front', 'Cut 1', '10 mm allowance not included'],
    ]);
  });

  it('writes the label in the chosen unit', () => {
    const pieces = [buildRectangle({}, { seamAllowanceMm: 15.875 })];
    expect(listLabelLines(exportSvg({ pieces }, { lineKind: 'cut', unit: 'in' }).g[2])).toContain(
      '5/8 in allowance included',
    );
  });

  it('draws notches and markings in every size, and the grainline and fold mark once', () => {
    const piece = buildRectangle(
      { B: buildNotch(), D: FOLD_EDGE },
      {
        grainline: { start: toPosition([100, 50]), end: toPosition([100, 250]) },
        markings: [
          buildMarking('drillHole', [[50, 50]]),
          buildMarking('internalLine', parsePairs('0,90 200,90')),
        ],
      },
    );
    const sizeRoles = ['outline', 'notch', 'drill-hole', 'internal-line'];
    expect(
      exportSvg({ pieces: [piece] }).g.map((layer) => layer.path.map((path) => path['data-role'])),
    ).toEqual([sizeRoles, sizeRoles, [...sizeRoles, 'grainline', 'fold-mark']]);
  });
});

describe('exportNestSvg with cut lines', () => {
  it('adds the cut line around the outline', () => {
    expect(exportSvg({ pieces: [buildRectangle()] }, WITH_CUT_LINES).g[0].path).toMatchObject([
      { 'data-role': 'outline', d: 'M0 0 L200 0 L200 300 L0 300 Z' },
      { 'data-role': 'cut-line', d: 'M-10 -10 L210 -10 L210 310 L-10 310 Z' },
    ]);
  });

  it('enlarges the page to hold them', () => {
    expect(exportSvg({ pieces: [buildRectangle()] }, WITH_CUT_LINES).viewBox).toBe(
      '-20 -20 240 340',
    );
  });

  it('adds no second allowance to a piece that includes one', () => {
    const pieces = [buildRectangle({}, { isAllowanceIncluded: true })];
    expect(exportSvg({ pieces }, WITH_CUT_LINES).g[0].path).toMatchObject([
      { 'data-role': 'outline', 'data-allowance-included': 'true' },
    ]);
  });
});

describe('user text in the SVG', () => {
  it.each(['S&M', '"/><script>', ']]>', '&amp;', 'A\tB', '前身頃 🧵'])(
    '%j reads back unchanged',
    (name) => {
      const svg = exportSvg({
        style: buildStyle({ name }),
        pieces: [buildRectangle({}, { name })],
        sizes: [buildSize(name, 0)],
      });
      expect(svg).toMatchObject({
        title: `${name} Rev 1`,
        g: [{ 'data-size': name, path: [{ 'data-piece': name }] }],
      });
      expect(listLabelLines(svg.g[0])?.[0]).toBe(name);
    },
  );

  it.each(['\u0001', '\u001B', '\uFFFF', '\uD83E'])(
    'replaces %j, which XML does not allow',
    (character) => {
      expect(exportText({ sizes: [buildSize(`A${character}B`, 0)] })).toContain(
        'data-size="A\uFFFDB"',
      );
    },
  );

  it('leaves a well-formed file for any style', () => {
    const property = fc.property(styleTrees, (tree) => {
      expect(XMLValidator.validate(exportText(tree))).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});
