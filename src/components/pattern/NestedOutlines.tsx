import type { ReactElement } from 'react';

import type { Position } from '@app-types/geometry';
import { sortForDrawing } from '@services/grading/steps';

import SizeOutline, { type SizeOutlineProps } from './SizeOutline';

interface Props extends Omit<SizeOutlineProps, 'step' | 'translation'> {
  steps: readonly number[];
  getTranslation?(step: number): Position;
}

/** The sizes of a piece, with the base size on top, for a `PatternSpace`. */
export default function NestedOutlines({
  steps,
  getTranslation,
  ...outlineProps
}: Props): ReactElement[] {
  return sortForDrawing(steps.map((step) => ({ step }))).map(({ step }) => (
    <SizeOutline key={step} step={step} translation={getTranslation?.(step)} {...outlineProps} />
  ));
}
