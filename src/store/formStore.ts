import { createStore, type StoreApi } from 'zustand';

/** The state of one open form. A field without an entry in `editedInputs` shows its stored value. */
interface FormState {
  readonly editedInputs: Readonly<Record<string, unknown>>;
  /** The fields whose validation error, if any, is on screen. */
  readonly validatedNames: readonly string[];
  editInputs(inputs: Record<string, unknown>): void;
  showErrors(names: readonly string[]): void;
  resetForm(): void;
}

export function createFormStore(): StoreApi<FormState> {
  return createStore((set, get) => ({
    editedInputs: {},
    validatedNames: [],

    editInputs(inputs) {
      set({ editedInputs: { ...get().editedInputs, ...inputs } });
    },

    showErrors(names) {
      set({ validatedNames: [...new Set([...get().validatedNames, ...names])] });
    },

    resetForm() {
      set({ editedInputs: {}, validatedNames: [] });
    },
  }));
}
