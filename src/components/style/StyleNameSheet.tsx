import type { ReactElement } from 'react';

import Button from '@components/shared/buttons/Button';
import { attemptSave } from '@components/shared/feedback/toasts';
import TextField from '@components/shared/fields/TextField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useForm } from '@hooks/useForm';
import { useLayer } from '@hooks/useOverlay';
import { createNameField } from '@services/validation/fields';
import { layout } from '@theme/layout';

interface Props {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** Throws when the name could not be stored. */
  onSubmit(name: string): void;
}

export default function StyleNameSheet({
  title,
  submitLabel,
  initialName = '',
  onSubmit,
}: Props): ReactElement {
  const { closeLayer, isActive } = useLayer();
  const form = useForm({ name: createNameField(initialName) });

  function submitName(): void {
    // The return key submits without a `Touchable`, so it needs its own guard against a repeat.
    if (!isActive()) return;
    const values = form.validateForm();
    if (values && attemptSave(() => onSubmit(values.name))) closeLayer();
  }

  return (
    <FormSheet
      title={title}
      isDirty={form.isDirty}
      footer={<Button label={submitLabel} onPress={submitName} style={layout.grow} />}
    >
      <TextField
        label="Style name"
        placeholder="Wrap dress"
        isRequired
        autoFocus
        onSubmitEditing={submitName}
        {...form.getFieldProps('name')}
      />
    </FormSheet>
  );
}
