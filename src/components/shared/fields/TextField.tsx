import { type ReactElement, type ReactNode, type Ref, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import type { FieldProps } from '@hooks/useForm';
import { useFormScope } from '@hooks/useFormScope';
import { fontFamilies } from '@theme/fonts';
import { colors, dimensions, MAX_FONT_SCALE, radius, spacing } from '@theme/theme';

import FieldFrame, { type FieldFrameProps } from './FieldFrame';

type NativeInputProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'multiline'
  | 'inputMode'
  | 'selectTextOnFocus'
  | 'onSubmitEditing'
>;

export interface TextFieldProps extends FieldProps<string>, FieldFrameProps, NativeInputProps {
  inputRef?: Ref<TextInput>;
  /** Controls inside the field, after the text. */
  trailing?: ReactNode;
  /** Handles the fraction keys of the keyboard bar, which appear only when this is given. */
  onFractionPress?(fraction: string): void;
}

export default function TextField({
  label,
  isLabelHidden,
  isRequired,
  error,
  hint,
  style,
  value,
  onChange,
  onBlur,
  inputRef,
  trailing,
  onFractionPress,
  ...inputProps
}: TextFieldProps): ReactElement {
  const scope = useFormScope();
  const frameRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  // The keyboard bar keeps the callback from the time of focus, so it must reach the latest handler.
  const fractionHandlerRef = useRef(onFractionPress);
  useEffect(() => {
    fractionHandlerRef.current = onFractionPress;
  });

  useEffect(() => {
    if (error) scope?.scrollIntoView(frameRef);
  }, [scope, error]);

  function handleFocus(): void {
    setIsFocused(true);
    scope?.reportFocus({
      frameRef,
      appendFraction: onFractionPress && ((fraction) => fractionHandlerRef.current?.(fraction)),
    });
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      isLabelHidden={isLabelHidden}
      isRequired={isRequired}
      error={error}
      hint={hint}
      style={style}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          autoCorrect={inputProps.multiline === true}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholderText}
          cursorColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  focusedBox: { borderColor: colors.primary, backgroundColor: colors.card },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: dimensions.minTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 0,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    minHeight: 64,
    maxHeight: 140,
    paddingVertical: 10,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    textAlignVertical: 'top',
  },
});
