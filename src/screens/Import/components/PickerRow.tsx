import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@components/shared/content/Text';
import type { Option } from '@components/shared/fields/options';
import PickerField from '@components/shared/fields/PickerField';
import { layout } from '@theme/layout';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** A value that is not among `options` shows a prompt to choose. */
  value: Value | undefined;
  onChange(value: Value): void;
}

const PROMPT_OPTION = { value: '-1', label: 'Choose…' };

/** A label with its picker on the same line. */
export default function PickerRow<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const indexOptions = options.map((option, index) => ({
    value: String(index),
    label: option.label,
  }));
  const isUnanswered = selectedIndex === -1;

  function handleChange(indexText: string): void {
    const option = options[Number(indexText)];
    if (option && option.value !== value) onChange(option.value);
  }

  return (
    <View style={layout.row}>
      <Text
        aria-hidden
        variant="strong"
        color={isUnanswered ? 'warning' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      <PickerField
        label={label}
        isLabelHidden
        options={isUnanswered ? [PROMPT_OPTION, ...indexOptions] : indexOptions}
        value={String(selectedIndex)}
        onChange={handleChange}
        style={styles.picker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 2 },
  picker: { flex: 3, minWidth: 0 },
});
