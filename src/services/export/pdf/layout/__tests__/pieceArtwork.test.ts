import type { Piece } from '@app-types/style';
import { computePathBounds } from '@services/geometry/paths';
import { flattenOutline } from '@services/grading/outline';
import { loadExampleStyle } from '@services/styleFile/example';
import { buildPageContext, buildPanel, layOutPieces } from '@test/pdfBuilders';
import { measureDepthMm, measureMinDepthMm } from '@test/referenceGeometry';
import { buildHemEdge, buildMarking, buildRectangle, FOLD_EDGE } from '@test/shapeBuilders';

import type { PdfOptions } from '../../pdfOptions';
import { createLabelBoxPath } from '../labelBox';

function drawArtwork(piece: Piece, overrides?: Partial<PdfOptions>) {
  return layOutPieces([piece], overrides).placements[0].artwork;
}

function listCaptionTexts(piece: Piece): string[] {
  return drawArtwork(piece).captions.map(({ text }) => text);
}

describe('line captions', () => {
  it('state the allowance of each edge when the allowances differ', () => {
    const piece = buildRectangle({ C: buildHemEdge(40), D: FOLD_EDGE });
    expect(listCaptionTexts(piece)).toEqual([
      'Place on fold',
      '10 mm seam',
      '10 mm seam',
      '40 mm hem',
    ]);
  });

  it('leave a uniform allowance to the label', () => {
    expect(listCaptionTexts(buildRectangle({ D: FOLD_EDGE }))).toEqual(['Place on fold']);
  });
});

describe('a piece label', () => {
  it('states the piece, cut instruction, allowance, style and revision', () => {
    expect(drawArtwork(buildRectangle({ D: FOLD_EDGE })).labelText).toEqual({
      name: 'Front',
      instruction: 'Cut 1 on fold',
      allowanceNote: '10 mm allowance included',
      details: ['Bodice Rev 1'],
    });
  });

  it('states a reduced scale', () => {
    const { labelText } = drawArtwork(buildRectangle(), { scale: 0.25 });
    expect(labelText.details).toContain('Quarter scale (1:4)');
  });

  it('does not say "on fold" once the piece is opened out', () => {
    const { labelText } = drawArtwork(buildRectangle({ D: FOLD_EDGE }), { paper: 'projector' });
    expect(labelText.instruction).toBe('Cut 1 opened out');
  });

  it('still says "on fold" when two parallel folds cannot be opened out', () => {
    const tube = buildRectangle({ B: FOLD_EDGE, D: FOLD_EDGE });
    expect(drawArtwork(tube, { paper: 'projector' }).labelText.instruction).toBe('Cut 1 on fold');
  });

  it.each(['a4', 'projector'] as const)(
    'is clear of every sew line of the example on %s',
    (paper) => {
      const { layout } = buildPageContext(loadExampleStyle(), { paper });
      for (const { artwork } of layout.placements) {
        const corners = createLabelBoxPath(artwork.labelBox).nodes;
        for (const { step } of artwork.sizes) {
          const { vertices } = flattenOutline(artwork.piece, step);
          expect(measureMinDepthMm(corners, vertices)).toBeGreaterThan(0);
          expect(vertices.filter((vertex) => measureDepthMm(vertex, corners) > 0)).toEqual([]);
        }
      }
    },
  );

  it('avoids a drill hole at the center of the piece', () => {
    const markings = [buildMarking('drillHole', [[100, 150]])];
    const { nodes } = createLabelBoxPath(drawArtwork(buildRectangle({}, { markings })).labelBox);
    expect(measureDepthMm({ xMm: 100, yMm: 150 }, nodes)).toBeLessThan(0);
  });

  it('reads along a narrow strip', () => {
    expect(drawArtwork(buildPanel(25, 500)).labelBox.isRotated).toBe(true);
  });

  it('goes under a piece that is too small, within the packed bounds', () => {
    const { labelBox, bounds } = drawArtwork(buildPanel(12, 12));
    const labelBounds = computePathBounds(createLabelBoxPath(labelBox));
    expect(labelBounds.minYMm).toBeGreaterThan(12);
    expect(bounds.maxYMm).toBe(labelBounds.maxYMm);
  });
});
