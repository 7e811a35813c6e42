import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LengthUnit } from '@app-types/settings';
import type { Increment } from '@app-types/style';
import Touchable from '@components/shared/buttons/Touchable';
import NumberField from '@components/shared/fields/NumberField';
import type { FieldProps } from '@hooks/useForm';
import { useUnit } from '@hooks/useUnit';
import { createLengthField, type Field } from '@services/validation/fields';
import { INPUT_RANGE } from '@services/validation/limits';
import { isNegativeText, setTextSign } from '@services/validation/numberText';
import { layout } from '@theme/layout';
import { colors, dimensions, radius } from '@theme/theme';

import { type Axis, DIRECTIONS } from './directions';

interface Props {
  getFieldProps(name: keyof Increment): FieldProps<string>;
}

export function createIncrementFields(
  increment: Increment,
  unit: LengthUnit,
): Record<keyof Increment, Field<string, number>> {
  return {
    dxPerStepMm: createLengthField(increment.dxPerStepMm, unit, INPUT_RANGE.incrementMm),
    dyPerStepMm: createLengthField(increment.dyPerStepMm, unit, INPUT_RANGE.incrementMm),
  };
}

/** dx and dy, each with two direction buttons that set its sign. They stack on a narrow screen. */
export default function IncrementFields({ getFieldProps }: Props): ReactElement {
  return (
    <View style={[layout.topAlignedRow, styles.fields]}>
      <AxisField axis="x" {...getFieldProps('dxPerStepMm')} />
      <AxisField axis="y" {...getFieldProps('dyPerStepMm')} />
    </View>
  );
}

function AxisField({ axis, ...fieldProps }: FieldProps<string> & { axis: Axis }): ReactElement {
  const unit = useUnit();
  const { value, onChange } = fieldProps;
  const hasDirection = isNegativeText(value) || /[1-9]/.test(value);

  const directionButtons = Object.entries(DIRECTIONS[axis]).map(([sign, direction]) => {
    const { label, icon: Icon } = direction;
    const isNegative = sign === 'negative';
    const isSelected = hasDirection && isNegativeText(value) === isNegative;
    return (
      <Touchable
        key={label}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onChange(setTextSign(value, isNegative))}
        style={styles.directionTarget}
      >
        <View style={[layout.centered, styles.direction, isSelected && styles.selectedDirection]}>
          <Icon size={18} color={isSelected ? colors.onSolid : colors.mutedText} />
        </View>
      </Touchable>
    );
  });
  return (
    <NumberField
      label={`d${axis} (${unit} per step)`}
      unit={unit}
      trailing={directionButtons}
      style={styles.field}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  fields: { flexWrap: 'wrap' },
  field: { flexGrow: 1, flexBasis: 160 },
  directionTarget: { width: dimensions.minTarget, height: dimensions.minTarget, padding: 2 },
  direction: { flex: 1, borderRadius: radius.small },
  selectedDirection: { backgroundColor: colors.primary },
});
