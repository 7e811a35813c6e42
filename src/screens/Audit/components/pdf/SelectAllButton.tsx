import type { ReactElement } from 'react';

import Button from '@components/shared/buttons/Button';
import type { FieldProps } from '@hooks/useForm';

interface Props extends FieldProps<ReadonlySet<string>> {
  records: readonly { id: string }[];
  /** A plural for screen readers, such as "sizes". */
  noun: string;
}

/** Selects every record, or clears a selection that already has them all. */
export default function SelectAllButton({ records, noun, value, onChange }: Props): ReactElement {
  const isAllSelected = value.size === records.length;
  return (
    <Button
      variant="link"
      label={isAllSelected ? 'Select none' : 'Select all'}
      accessibilityLabel={`Select ${isAllSelected ? 'none' : 'all'} of the ${noun}`}
      onPress={() => onChange(new Set(isAllSelected ? [] : records.map(({ id }) => id)))}
    />
  );
}
