import { isProblem, problem, type Problem } from '@fire/core';
import type { FieldError, FieldValues, Path, UseFormReturn } from 'react-hook-form';

/** Core's schemas put a Problem where the form library expects the text of an error. */
export function problemIn(error: { message?: unknown } | undefined): Problem | undefined {
  if (!error) return undefined;
  return isProblem(error.message) ? error.message : problem('wrongType');
}

const errorOf = (cause: Problem): FieldError => ({ type: cause.code, message: cause as unknown as string });

const namesOnScreen = new WeakMap<object, Set<string>>();

/** The names of a form's mounted fields. An error on any other name has no place of its own to show. */
export function fieldsOnScreen(control: object): Set<string> {
  const names = namesOnScreen.get(control) ?? new Set();
  namesOnScreen.set(control, names);
  return names;
}

/** Shows a refusal beside the fields that it names, and otherwise for the form as a whole. */
export function showProblem<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, object, Output>,
  refusal: Problem,
): void {
  const named = Object.entries(refusal.fields ?? {});
  const placed = named.filter(([name]) => fieldsOnScreen(form.control).has(name));
  placed.forEach(([name, cause], index) =>
    form.setError(name as Path<Values>, errorOf(cause), { shouldFocus: index === 0 }),
  );
  if (placed.length === 0) form.setError('root', errorOf(named[0]?.[1] ?? refusal));
}
