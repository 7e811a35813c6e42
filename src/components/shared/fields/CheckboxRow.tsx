import type { ReactElement } from 'react';

import type { FieldProps } from '@hooks/useForm';

import CheckMark from './CheckMark';
import ListRow, { type ListRowProps } from '../content/ListRow';

type Props = FieldProps<boolean> & Pick<ListRowProps, 'label' | 'caption' | 'leading'>;

export default function CheckboxRow({
  label,
  caption,
  leading,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      label={label}
      caption={caption}
      leading={leading}
      trailing={<CheckMark isChecked={value} />}
      onPress={() => onChange(!value)}
    />
  );
}
