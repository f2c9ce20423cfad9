import { localDayOf, problem, ProblemError, type Problem, type ValidationContext } from '@fire/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver, type UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema, ISchema } from 'yup';
import { reportError } from '../../utils/crashReports';
import { fieldsOnScreen, problemIn, showProblem } from './formErrors';

/** What the fields hold: any may still be empty. */
export type FormValues<Output> = { [Name in keyof Output]?: Output[Name] };

export type Form<Output> = UseFormReturn<FormValues<Output>, object, Output>;

const context: ValidationContext = {
  get latestDay() {
    return localDayOf(new Date());
  },
};

/** A form checked by one of core's schemas. `defaults` is read once, so mount the form when its record is at hand. */
export function useSchemaForm<Output extends FieldValues>(
  schema: ISchema<Output>,
  defaults: NoInfer<FormValues<Output>>,
): Form<Output> {
  return useForm<FormValues<Output>, object, Output>({
    resolver: yupResolver(schema as AnyObjectSchema) as Resolver<FormValues<Output>, object, Output>,
    defaultValues: defaults as DefaultValues<FormValues<Output>>,
    context,
  });
}

/** What the data hooks answer, or nothing when there was no refusing it, or false when the user backed out. */
type Result = { ok: true } | { ok: false; problem: Problem } | false | void;
export type FormResult = Result | Promise<Result>;

/** Runs an action of the form, shows its refusal, and says whether it went through. */
export async function runAction<Output>(form: Form<Output>, action: () => FormResult): Promise<boolean> {
  try {
    const result = await action();
    if (result && !result.ok) showProblem(form, result.problem);
    return result ? result.ok : result === undefined;
  } catch (error) {
    if (!(error instanceof ProblemError)) reportError(error);
    showProblem(form, error instanceof ProblemError ? error.problem : problem('unexpected'));
    return false;
  }
}

/** Gives a function that validates, runs `save` and says whether it went through. A second press meanwhile is ignored. */
export function useSubmit<Output>(form: Form<Output>) {
  const running = useRef(false);
  return async (save: (values: Output) => FormResult): Promise<boolean> => {
    if (running.current) return false;
    running.current = true;
    let saved = false;
    await form
      .handleSubmit(async (values) => {
        saved = await runAction(form, () => save(values));
      })()
      .finally(() => (running.current = false));
    return saved;
  };
}

/** The error that no field on the screen shows. */
export function formProblem(
  control: object,
  errors: Record<string, { message?: unknown } | undefined>,
): Problem | undefined {
  const [unplaced] = Object.keys(errors).filter((name) => !fieldsOnScreen(control).has(name));
  return unplaced === undefined ? undefined : problemIn(errors[unplaced]);
}
