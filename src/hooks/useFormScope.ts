import { createContext, type RefObject, useContext } from 'react';
import type { View } from 'react-native';

export interface FocusedField {
  readonly frameRef: RefObject<View | null>;
  /** Present when the field takes inches. */
  readonly appendFraction?: (fraction: string) => void;
}

/** Lets a field inform the sheet around it, which owns the scrolling and the keyboard bar. */
export interface FormScope {
  reportFocus(field: FocusedField): void;
  scrollIntoView(frameRef: RefObject<View | null>): void;
}

export const FormScopeContext = createContext<FormScope | null>(null);

/** Null for a field outside a `FormSheet`. */
export function useFormScope(): FormScope | null {
  return useContext(FormScopeContext);
}
