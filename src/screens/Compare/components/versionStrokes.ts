import { colors } from '@theme/theme';

/** Lengths are in pixels. */
export interface VersionStroke {
  readonly color: string;
  readonly fill: string;
  readonly width: number;
  readonly dashPattern?: readonly number[];
}

export const VERSION_STROKES: Record<'before' | 'after', VersionStroke> = {
  after: { color: colors.primary, fill: colors.pieceFill, width: 2.2 },
  before: { color: colors.rose, fill: 'none', width: 1.5, dashPattern: [4, 5] },
};
