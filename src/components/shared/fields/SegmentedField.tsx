import type { ReactElement } from 'react';

import FieldFrame from './FieldFrame';
import SegmentedControl, { type SegmentedControlProps } from './SegmentedControl';

interface Props<Value> extends SegmentedControlProps<Value> {
  hint?: string;
}

/** A `SegmentedControl` that also shows its label. */
export default function SegmentedField<Value>({
  hint,
  ...controlProps
}: Props<Value>): ReactElement {
  return (
    <FieldFrame label={controlProps.label} hint={hint}>
      <SegmentedControl {...controlProps} />
    </FieldFrame>
  );
}
