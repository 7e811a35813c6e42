import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { FieldProps } from '@hooks/useForm';
import { useLayer, useOpenOverlay } from '@hooks/useOverlay';
import { fontFamilies } from '@theme/fonts';
import { layout } from '@theme/layout';
import { colors, dimensions, radius, spacing } from '@theme/theme';

import FieldFrame, { type FieldFrameProps } from './FieldFrame';
import type { Option } from './options';
import Button from '../buttons/Button';
import Touchable from '../buttons/Touchable';
import Text from '../content/Text';
import FormSheet from '../overlays/FormSheet';

interface Props<Value extends string | number> extends FieldProps<Value>, FieldFrameProps {
  options: readonly Option<Value>[];
  /** 'card' on the backdrop, 'input' in a sheet or a card. */
  surface?: 'card' | 'input';
}

/** A choice from a list. iOS opens its wheel in a sheet; Android opens its own dialog. */
export default function PickerField<Value extends string | number>(
  props: Props<Value>,
): ReactElement {
  const { label, options, value, onChange, surface = 'input' } = props;
  const openOverlay = useOpenOverlay();
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const selection = (
    <View aria-hidden style={[layout.row, styles.box, { backgroundColor: colors[surface] }]}>
      <Text variant="strong" numberOfLines={1} style={layout.fill}>
        {selectedLabel}
      </Text>
      <ChevronDown size={18} color={colors.mutedText} />
    </View>
  );

  return (
    <FieldFrame {...props}>
      {Platform.OS === 'ios' ? (
        <Touchable
          aria-label={label}
          aria-valuetext={selectedLabel}
          onPress={() => openOverlay(<WheelSheet {...props} />)}
        >
          {selection}
        </Touchable>
      ) : (
        <View>
          {selection}
          <Picker
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value}
            onValueChange={(_, index) => onChange(options[index].value)}
            style={styles.transparentPicker}
          >
            {renderItems(options)}
          </Picker>
        </View>
      )}
    </FieldFrame>
  );
}

function WheelSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { closeLayer } = useLayer();
  const [selectedValue, setSelectedValue] = useState(value);

  function confirmSelection(): void {
    closeLayer();
    onChange(selectedValue);
  }

  return (
    <FormSheet
      title={label}
      footer={<Button label="Done" onPress={confirmSelection} style={layout.grow} />}
    >
      <Picker
        accessibilityLabel={`${label} options`}
        selectedValue={selectedValue}
        onValueChange={(_, index) => setSelectedValue(options[index].value)}
        itemStyle={styles.wheelItem}
      >
        {renderItems(options)}
      </Picker>
    </FormSheet>
  );
}

function renderItems(options: readonly Option<string | number>[]): ReactElement[] {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

const styles = StyleSheet.create({
  box: {
    height: dimensions.control,
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radius.input,
  },
  // A screen reader may skip a view whose opacity is exactly 0.
  transparentPicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
  wheelItem: { fontFamily: fontFamilies.medium, color: colors.text },
});
