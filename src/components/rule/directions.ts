import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { LengthUnit } from '@app-types/settings';
import type { Increment } from '@app-types/style';
import { formatLength } from '@services/units/formatLength';

/** x points right and y points down. */
export const DIRECTIONS = {
  x: {
    negative: { label: 'Left', icon: ArrowLeft },
    positive: { label: 'Right', icon: ArrowRight },
  },
  y: { negative: { label: 'Up', icon: ArrowUp }, positive: { label: 'Down', icon: ArrowDown } },
} as const;

export type Axis = keyof typeof DIRECTIONS;

/** What a screen reader says in place of `IncrementChips`. */
export function describeIncrement(
  { dxPerStepMm, dyPerStepMm }: Increment,
  unit: LengthUnit,
): string {
  return `dx ${formatLength(dxPerStepMm, unit)}, dy ${formatLength(dyPerStepMm, unit)} ${unit} per step`;
}
