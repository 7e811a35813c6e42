import type { ReactElement } from 'react';

import type { FieldProps } from '@hooks/useForm';

import Button from './Button';

interface Props extends FieldProps<boolean> {
  /** A plural for screen readers, such as "sizes". */
  noun: string;
}

/** Selects every item, or none when `value` says that all are selected. */
export default function SelectAllButton({ noun, value, onChange }: Props): ReactElement {
  const label = value ? 'Select none' : 'Select all';
  return (
    <Button
      variant="link"
      label={label}
      accessibilityLabel={`${label} of the ${noun}`}
      onPress={() => onChange(!value)}
    />
  );
}
