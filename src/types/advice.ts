/** The screen on which the user can act on an item of advice. */
export type AdviceTarget =
  | { readonly screen: 'seams' | 'measurements' | 'chart' }
  | { readonly screen: 'rules' | 'pieceEditor'; readonly pieceId: string }
  | { readonly screen: 'size'; readonly sizeId: string };

export type AdviceCode =
  | 'seamDifference'
  | 'easeDrift'
  | 'dartLegs'
  | 'stationaryPiece'
  | 'stepGap'
  | 'fallingChartValue'
  | 'chartIncrement';

/** A probable grading mistake. It neither blocks export nor changes the audit status. */
export interface Advice {
  readonly code: AdviceCode;
  readonly title: string;
  readonly message: string;
  readonly target: AdviceTarget;
}
