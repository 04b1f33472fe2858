import type { FormApi } from 'final-form';

/**
 * Makes the current values the initial ones. react-final-form resets a field to its initial value when it mounts,
 * so call this before hiding a field that may return. The form's `dirty` is false afterwards.
 */
export function retainFormValues<Values>(form: FormApi<Values>): void {
  form.initialize(form.getState().values);
}
