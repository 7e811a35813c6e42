import { useState } from 'react';

import type { TextFieldProps } from '@components/shared/fields/TextField';
import { isUndecoded } from '@services/import/undecodedNames';
import { createNameField } from '@services/validation/fields';

export interface StyleNameInput {
  /** Normalized. Valid only while `problem` is null. */
  readonly name: string;
  readonly problem: string | null;
  readonly isDirty: boolean;
  readonly fieldProps: TextFieldProps;
}

/** The name of the new style. It is validated on each keystroke, since it gates the import button. */
export function useStyleName(initialName: string): StyleNameInput {
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? initialName;
  const { data: name = '', error } = createNameField(initialName).schema.safeParse(text);
  return {
    name,
    problem: error ? 'Check the style name.' : null,
    isDirty: text !== initialName,
    fieldProps: {
      label: 'Style name',
      value: text,
      onChange: setTypedText,
      error: error?.issues[0].message,
      hint: isUndecoded(text) ? 'Some letters could not be read. Retype the name.' : undefined,
    },
  };
}
