import Diff from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';

import type { LengthUnit } from '@app-types/settings';
import { isNegativeText, setTextFraction, setTextSign } from '@services/validation/numberText';

import TextField, { type TextFieldProps } from './TextField';
import IconButton from '../buttons/IconButton';

interface Props extends TextFieldProps {
  /** The unit of a length. Inches get fraction keys above the keyboard. */
  unit?: LengthUnit;
  /** Adds a sign button, because the iOS decimal pad has no minus key. */
  isSigned?: boolean;
}

/** Typing must add to a sign that was set with a button, not replace it. */
const SIGN_ONLY_PATTERN = /^-0?$/;

export default function NumberField({
  unit,
  isSigned = false,
  ...fieldProps
}: Props): ReactElement {
  const { label, value, onChange } = fieldProps;
  const signButton = (
    <IconButton
      icon={Diff}
      label={`Change sign of ${label}`}
      variant="plain"
      onPress={() => onChange(setTextSign(value, !isNegativeText(value)))}
    />
  );
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus={!SIGN_ONLY_PATTERN.test(value)}
      trailing={isSigned && signButton}
      onFractionPress={
        unit === 'in' ? (fraction) => onChange(setTextFraction(value, fraction)) : undefined
      }
      {...fieldProps}
    />
  );
}
