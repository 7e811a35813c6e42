import type { LengthUnit } from './settings';
import type { Piece, Size } from './style';

export interface TextFile {
  readonly name: string;
  readonly text: string;
}

/** The user's choice of mm per file unit, from a unit or a known length. Null keeps the file's. */
export type ScaleOverride = number | null;

/** What the user says about the pieces that have no sew line. Null is no answer yet. */
export interface AllowanceAnswer {
  readonly isIncluded: boolean | null;
  /** The allowance to add when none is included. */
  readonly seamAllowanceMm: number | null;
}

/** What a drawing file would import as. Its ids are local and stay the same at another scale. */
export interface PatternDraft {
  readonly styleName: string;
  /** `isAllowanceIncluded` is true only for a piece that has a sew line in the file. */
  readonly pieces: readonly Piece[];
  readonly sizes: readonly Size[];
  /** Shapes that are probably not pieces, such as page frames and test squares. */
  readonly unselectedPieceIds: readonly string[];
  /** Sentences for the user about anything left out or changed. */
  readonly warnings: readonly string[];
  /** The scale that was applied. */
  readonly mmPerFileUnit: number;
  /** 'other' is a physical unit such as pt. 'unknown' makes the preview ask for one known length. */
  readonly fileUnit: LengthUnit | 'other' | 'unknown';
  /** True when the file does not say, for some piece, whether its outline includes an allowance. */
  readonly isAllowanceUnknown: boolean;
  /** True when the file refers to grade rules that only a RUL file could supply. */
  readonly isRuleTableMissing: boolean;
}
