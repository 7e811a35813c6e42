import { flattenOutline } from '@services/grading/outline';
import { computePerimeterMm } from '@services/grading/perimeter';
import { SAMPLE_SVG } from '@test/fixtures/patternFiles';
import { importSvgContent, importSvgText, listNames, measureOutline } from '@test/patternImports';

const RECTANGLE = '<rect width="20" height="30"/>';

function expectSizes(sizes: readonly number[][]) {
  return sizes.map((size) => size.map((sideMm) => expect.closeTo(sideMm, 0.3)));
}

function measureShapes(...parameters: Parameters<typeof importSvgContent>): number[][] {
  return importSvgContent(...parameters).pieces.map((piece) => measureOutline(piece));
}

describe('units', () => {
  it.each([
    ['width="100cm" height="100cm" viewBox="0 0 100 100"', [200, 300]],
    ['width="50in" viewBox="-10 -10 100 100"', [254, 381]],
    ['width="7200pt" height="7200pt" viewBox="0,0,100,100"', [508, 762]],
    ['width="500mm" height="500mm"', [5.3, 7.9]],
    ['width="2000mm" height="1000mm" viewBox="0 0 100 100"', [200, 300]],
    ['width="2000mm" height="1000mm" viewBox="0 0 100 100" preserveAspectRatio="none"', [400, 300]],
  ])('scales by %s', (rootAttributes, expectedSize) => {
    expect(measureShapes(RECTANGLE, rootAttributes)).toEqual([expectedSize]);
  });

  it.each([
    'viewBox="0 0 100 100"',
    'width="100px" height="100px"',
    'width="100%" viewBox="0 0 90 90"',
  ])('asks for a known length with %s', (rootAttributes) => {
    expect(importSvgContent(RECTANGLE, rootAttributes).fileUnit).toBe('unknown');
  });

  it('applies the scale from a known length', () => {
    expect(measureShapes(RECTANGLE, 'viewBox="0 0 100 100"', 10)).toEqual([[200, 300]]);
  });

  it('keeps the ids of the pieces at another scale', () => {
    const [ids, scaledIds] = [null, 25.4].map((mmPerFileUnit) =>
      importSvgText(SAMPLE_SVG, mmPerFileUnit).pieces.map(({ id }) => id),
    );
    expect(scaledIds).toEqual(ids);
  });
});

describe('shapes', () => {
  it.each([
    ['relative lines', '<path d="m10 10 200 0v300h-200z"/>', [200, 300]],
    ['C and S', '<path d="M0 0C0 -40 100 -40 100 0S200 40 200 0V300H0Z"/>', [200, 330]],
    ['Q and T', '<path d="M0 0q50 40 100 0t100 0V300H0Z"/>', [200, 320]],
    ['a small arc', '<path d="M0 0A125 125 0 0 1 200 0V300H0Z"/>', [200, 350]],
    ['an arc with the other sweep', '<path d="M0 0A125 125 0 0 0 200 0V300H0Z"/>', [200, 300]],
    ['a large arc', '<path d="M0 0A125 125 0 1 1 200 0Z"/>', [250, 200]],
    ['an arc whose radii are too small', '<path d="M0 0a1 1 0 01200 0z"/>', [200, 100]],
    ['a rotated arc', '<path d="M0 0A200 100 90 0 1 200 0Z"/>', [200, 200]],
    [
      'a mirrored arc',
      '<path transform="scale(-1 1)" d="M0 0A125 125 0 0 1 200 0V300H0Z"/>',
      [200, 350],
    ],
    ['a polygon', '<polygon points="0,0 200,0 0,300"/>', [200, 300]],
    [
      'a polyline that returns to its start',
      '<polyline points="0 0 200 0 0 300 0 0"/>',
      [200, 300],
    ],
    ['an ellipse', '<ellipse rx="100" ry="150"/>', [200, 300]],
    [
      'nested transforms',
      `<g transform="scale(10 5)"><g transform="rotate(90)">${RECTANGLE}</g></g>`,
      [300, 100],
    ],
    [
      'a skew in a matrix',
      `<g transform="matrix(10 0 0 10 5 5) skewX(45)">${RECTANGLE}</g>`,
      [500, 300],
    ],
    [
      'a nested viewport',
      `<svg width="400" height="400" viewBox="0 0 40 40">${RECTANGLE}</svg>`,
      [200, 300],
    ],
    [
      'a symbol',
      `<symbol id="s" viewBox="0 0 40 40">${RECTANGLE}</symbol><use xlink:href="#s" width="400" height="400"/>`,
      [200, 300],
    ],
  ])('measures %s', (_, content, expectedSize) => {
    expect(measureShapes(content)).toEqual(expectSizes([expectedSize]));
  });

  it('rounds the corners of a rectangle', () => {
    const [piece] = importSvgContent('<rect width="200" height="300" rx="50"/>').pieces;
    expect(computePerimeterMm(piece, 0)).toBeCloseTo(600 + 100 * Math.PI, 0);
  });

  it('reads each closed subpath as a piece', () => {
    expect(measureShapes('<path d="M0 0h200v300zm300 0h150v250z"/>')).toEqual([
      [200, 300],
      [150, 250],
    ]);
  });

  it.each([15, 1200])('stays within 0.25 mm of a circle of radius %i', (radius) => {
    const [piece] = importSvgContent(`<circle r="${radius}"/>`).pieces;
    const errorsMm = flattenOutline(piece, 0).vertices.map(({ xMm, yMm }) =>
      Math.abs(Math.hypot(xMm - radius, yMm - radius) - radius),
    );
    expect(Math.max(...errorsMm)).toBeLessThan(0.25);
  });
});

describe('visibility', () => {
  const HIDDEN = '<rect x="500" width="150" height="250"';

  it.each([
    ['definitions', `<defs>${HIDDEN}/></defs><clipPath>${HIDDEN}/></clipPath>`],
    ['a hidden layer', `<g style="display: none">${HIDDEN}/></g>`],
    ['inherited visibility', `<g visibility="hidden">${HIDDEN}/></g>`],
    ['a transparent shape', `${HIDDEN} opacity="0"/>`],
    [
      'a class without paint',
      `<style><![CDATA[ svg .guide { stroke: none } ]]></style>${HIDDEN} class="a guide"/>`,
    ],
    ['a use that refers to itself', '<g id="loop"><use href="#loop"/></g>'],
  ])('skips %s', (_, content) => {
    expect(measureShapes(`${content}<rect width="200" height="300"/>`)).toEqual([[200, 300]]);
  });
});

describe('the file', () => {
  it('gives its pieces in document order', () => {
    expect(listNames(importSvgText(SAMPLE_SVG).pieces)).toEqual(['Front', 'Yoke', 'disc']);
  });

  it('may declare entities, as Illustrator does', () => {
    const text = SAMPLE_SVG.replace('<svg', '<!DOCTYPE svg [<!ENTITY w "80cm">]><svg').replace(
      'width="80cm"',
      'width="&w;"',
    );
    expect(importSvgText(text)).toEqual(importSvgText(SAMPLE_SVG));
  });

  it.each([
    ['truncated', SAMPLE_SVG.slice(0, 400), 'test.svg is cut off before its end.'],
    ['not well-formed', SAMPLE_SVG.replace('</g>', ''), /test.svg is damaged near line \d+/],
    ['another kind of XML', '<html></html>', 'test.svg is not an SVG drawing.'],
    ['damaged in a path', SAMPLE_SVG.replace('H200', 'H#'), 'a path has data that cannot be read'],
    ['only a picture', '<svg><image href="scan.png"/></svg>', 'test.svg has no closed outline'],
  ])('is rejected when it is %s', (_, text, expectedMessage) => {
    expect(() => importSvgText(text)).toThrow(expectedMessage);
  });
});
