import type { ReactElement, Ref } from 'react';
import { type TextInput, View } from 'react-native';

import type { Position } from '@app-types/geometry';
import type { LengthUnit } from '@app-types/settings';
import NumberField from '@components/shared/fields/NumberField';
import type { FieldProps } from '@hooks/useForm';
import { useUnit } from '@hooks/useUnit';
import { createLengthField, type Field } from '@services/validation/fields';
import { INPUT_RANGE } from '@services/validation/limits';
import { layout } from '@theme/layout';

interface Props {
  /** Tells several pairs in one form apart, such as "Start". */
  labelPrefix?: string;
  getFieldProps(axis: keyof Position): FieldProps<string>;
  xInputRef?: Ref<TextInput>;
  autoFocus?: boolean;
}

/** A field for a coordinate that is typed as its distance from `originMm`. */
export function createCoordinateField(
  initialMm: number | null,
  unit: LengthUnit,
  originMm = 0,
): Field<string, number> {
  const { min, max } = INPUT_RANGE.coordinateMm;
  return createLengthField(initialMm, unit, { min: min - originMm, max: max - originMm });
}

export default function PositionFields({
  labelPrefix = '',
  getFieldProps,
  xInputRef,
  autoFocus,
}: Props): ReactElement {
  const unit = useUnit();
  const sharedProps = { unit, isSigned: true, style: layout.fill };
  return (
    <View style={layout.topAlignedRow}>
      <NumberField
        label={`${labelPrefix} x (${unit})`.trim()}
        placeholder="Right"
        inputRef={xInputRef}
        autoFocus={autoFocus}
        {...sharedProps}
        {...getFieldProps('xMm')}
      />
      <NumberField
        label={`${labelPrefix} y (${unit})`.trim()}
        placeholder="Down"
        {...sharedProps}
        {...getFieldProps('yMm')}
      />
    </View>
  );
}
