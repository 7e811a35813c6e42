import type { ReactElement } from 'react';

import type { PointKind } from '@app-types/style';
import type { Option } from '@components/shared/fields/options';
import SegmentedField from '@components/shared/fields/SegmentedField';
import type { FieldProps } from '@hooks/useForm';

const KIND_OPTIONS: readonly Option<PointKind>[] = [
  { value: 'corner', label: 'Corner' },
  { value: 'smooth', label: 'Smooth' },
  { value: 'dartTip', label: 'Dart tip' },
];

const KIND_HINTS: Record<PointKind, string> = {
  corner: 'The line turns sharply here.',
  smooth: 'The line curves through this point.',
  dartTip: 'The cut line bridges the dart instead of entering it.',
};

export default function PointKindField(props: FieldProps<PointKind>): ReactElement {
  return (
    <SegmentedField
      label="Kind of point"
      hint={KIND_HINTS[props.value]}
      options={KIND_OPTIONS}
      {...props}
    />
  );
}
