import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { FormFields, FormInputs, FormValues } from '@services/validation/fields';
import { createFormStore } from '@store/formStore';

/** The props that connect a control to its field. */
export interface FieldProps<Input> {
  value: Input;
  onChange(input: NoInfer<Input>): void;
  onBlur?(): void;
  error?: string;
}

export interface Form<Fields extends FormFields> {
  readonly inputs: FormInputs<Fields>;
  /** The values of the fields that are valid now, for a live preview. */
  readonly validValues: Partial<FormValues<Fields>>;
  readonly isDirty: boolean;
  getFieldProps<Name extends keyof Fields & string>(
    name: Name,
  ): FieldProps<FormInputs<Fields>[Name]>;
  editInputs(inputs: Partial<FormInputs<Fields>>): void;
  /** Returns all values, or shows every error and returns null. */
  validateForm(): FormValues<Fields> | null;
  resetForm(): void;
}

/** Form state over `fields`, which may be built anew on each render. */
export function useForm<Fields extends FormFields>(fields: Fields): Form<Fields> {
  const [store] = useState(createFormStore);
  const { editedInputs, validatedNames, editInputs, showErrors, resetForm } = useStore(store);

  const inputs: Record<string, unknown> = {};
  const values: Record<string, unknown> = {};
  const errors: Record<string, string> = {};
  for (const [name, { initialInput, schema }] of Object.entries(fields)) {
    inputs[name] = name in editedInputs ? editedInputs[name] : initialInput;
    const result = schema.safeParse(inputs[name]);
    if (result.success) values[name] = result.data;
    else errors[name] = result.error.issues[0].message;
  }

  return {
    inputs: inputs as FormInputs<Fields>,
    validValues: values as Partial<FormValues<Fields>>,
    isDirty: Object.keys(fields).some((name) => !isEqual(inputs[name], fields[name].initialInput)),
    getFieldProps: (name) => ({
      value: inputs[name],
      onChange: (input) => editInputs({ [name]: input }),
      onBlur: () => showErrors(name in editedInputs ? [name] : []),
      error: validatedNames.includes(name) ? errors[name] : undefined,
    }),
    editInputs,
    validateForm() {
      const invalidNames = Object.keys(errors);
      showErrors(invalidNames);
      return invalidNames.length === 0 ? (values as FormValues<Fields>) : null;
    },
    resetForm,
  };
}
