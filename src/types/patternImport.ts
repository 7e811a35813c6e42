import type { LengthUnit } from './settings';
import type { Piece, Size } from './style';

export interface TextFile {
  readonly name: string;
  readonly text: string;
}

/** The user's choices in the import preview. Null leaves the choice to the file or the default. */
export interface PatternImportOptions {
  /** The length of one of the file's units, from a unit override or from one known length. */
  readonly mmPerFileUnit: number | null;
  /** Applies to the pieces for which the file does not say. */
  readonly isAllowanceIncluded: boolean | null;
}

/** What a drawing file would import as. Its ids are local and stay the same under other options. */
export interface PatternDraft {
  readonly styleName: string;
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
