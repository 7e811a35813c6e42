import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { FieldProps } from '@hooks/useForm';
import { fontFamilies } from '@theme/fonts';
import { layout } from '@theme/layout';
import { colors, dimensions, MAX_FONT_SCALE, radius, spacing } from '@theme/theme';

import IconButton from '../buttons/IconButton';

interface Props extends FieldProps<string> {
  label: string;
  /** 'card' on the backdrop, 'input' in a sheet. */
  surface?: 'card' | 'input';
}

export default function SearchField({
  label,
  value,
  onChange,
  surface = 'input',
}: Props): ReactElement {
  return (
    <View style={[layout.row, styles.box, { backgroundColor: colors[surface] }]}>
      <Search size={18} color={colors.mutedText} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholderText}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[layout.fill, styles.input]}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" variant="plain" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.md, borderRadius: radius.input },
  input: {
    height: dimensions.control,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
