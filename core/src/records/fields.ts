import * as yup from 'yup';
import { addDays, isDay, isMonth, utcDayOf, type Day } from '../dates';
import { LIMITS } from '../limits';
import { dec, decimalText, groupDigits, isDecimalText } from '../money';
import { invalidFields, isProblem, problem, ProblemError } from '../problems';
import type { Problem, ProblemCode, ProblemParams } from '../problems';
import { normaliseSymbol } from '../market/symbols';

/** What validation needs from outside. Pass it as yup's `context`. */
export interface ValidationContext {
  /** The last day that is not the future: the device's today, or `latestDayOnEarth` on the server. */
  latestDay: Day;
}

/** The server allows one day's slack, since it does not know the device's time zone. */
export function latestDayOnEarth(now: Date): Day {
  return addDays(utcDayOf(now), 1);
}

/** A yup message that is a Problem, so that forms can translate it and the API can send it. */
export const refusal = (code: ProblemCode, params?: ProblemParams) => () => problem(code, params);

export const REQUIRED = refusal('required');

const blankAsMissing = (value: unknown) => (value === null || value === '' ? undefined : value);

function trimmedText(tidy: (text: string) => string = (text) => text) {
  return yup
    .string()
    .typeError(refusal('wrongType'))
    .transform((value: unknown) => blankAsMissing(typeof value === 'string' ? tidy(value.trim()) : value));
}

function checkedText(
  faultOf: (text: string, context?: ValidationContext) => Problem | undefined | false,
  base = trimmedText(),
) {
  return base.test((text, test) => {
    const fault = text !== undefined && faultOf(text, test.options.context as ValidationContext | undefined);
    return fault ? test.createError({ message: () => fault }) : true;
  });
}

function lengthFault(text: string, min: number, max: number): Problem | undefined {
  const characters = text.length > max * 2 ? text.length : [...text].length;
  if (characters < min) return problem('tooShort', { min });
  if (characters > max) return problem('tooLong', { max });
  return text.includes('\0') ? problem('badCharacter') : undefined;
}

export function textField(max: number, min = 1) {
  return checkedText((text) => lengthFault(text, min, max));
}

export function passwordField(min: number = LIMITS.passwordLength.min) {
  const untrimmed = yup.string().typeError(refusal('wrongType')).transform(blankAsMissing);
  return checkedText((text) => lengthFault(text, min, LIMITS.passwordLength.max), untrimmed).required(REQUIRED);
}

export function emailField() {
  return checkedText(
    (text) => lengthFault(text, 1, 254) ?? (!/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text) && problem('notAnEmail')),
    trimmedText((text) => text.toLowerCase()),
  );
}

export const idField = () => textField(100);

export function symbolField({ allowRate = false } = {}) {
  const forbidden = (text: string) =>
    /[,/@\p{Cc}]/u.test(text) && !(allowRate && /^([A-Z]{3})\/(?!\1)[A-Z]{3}$/.test(text));
  return checkedText(
    (text) => lengthFault(text, 1, LIMITS.symbolLength) ?? (forbidden(text) && problem('notASymbol')),
    trimmedText(normaliseSymbol),
  );
}

export function currencyField() {
  return checkedText(
    (text) => !/^[A-Z]{3}$/.test(text) && problem('notACurrency'),
    trimmedText((text) => text.toUpperCase()),
  );
}

export function choiceField<T extends string>(choices: readonly T[]) {
  return trimmedText().oneOf(choices, refusal('notAChoice', { choices: choices.join(', ') }));
}

export function dayField({ allowFuture = false } = {}) {
  return checkedText((text, context) => {
    if (!isDay(text)) return problem('notADate');
    return !allowFuture && context?.latestDay !== undefined && text > context.latestDay && problem('futureDate');
  });
}

export const monthField = () => checkedText((text) => !isMonth(text) && problem('notAMonth'));

const isInstant = (text: string) =>
  /^.{10}T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/.test(text) &&
  isDay(text.slice(0, 10)) &&
  !isNaN(Date.parse(text));

/** Stored in one form, UTC with milliseconds, so that instants sort as text. */
export function instantField() {
  return checkedText(
    (text) => !isInstant(text) && problem('notATime'),
    trimmedText((text) => (isInstant(text) ? new Date(text).toISOString() : text)),
  );
}

export function patternField(matches: (text: string) => boolean, code: ProblemCode, tidy?: (text: string) => string) {
  return checkedText((text) => !matches(text) && problem(code), trimmedText(tidy));
}

export interface DecimalRule {
  min?: number;
  max?: number;
  aboveZero?: boolean;
  places?: number;
}

export function decimalFault(text: string, rule: DecimalRule): Problem | undefined {
  const { min = 0, max = LIMITS.amount, aboveZero = false, places = 16 } = rule;
  if (!isDecimalText(text)) return problem('notANumber');
  const value = dec(text);
  if (aboveZero && !value.gt(0)) return problem('notAboveZero');
  if (value.lt(min)) return problem('tooSmall', { min: groupDigits(min) });
  if (value.gt(max)) return problem('tooLarge', { max: groupDigits(max) });
  return value.decimalPlaces() > places ? problem('tooManyPlaces', { places }) : undefined;
}

/** Accepts a string or a number and gives canonical decimal text. */
export function decimalField(rule: DecimalRule = {}) {
  const canonical = trimmedText().transform((value: unknown, original: unknown) => {
    if (typeof original === 'number' && Number.isFinite(original)) return decimalText(original);
    const isPlainNumber = typeof value === 'string' && /^[+-]?(\d{1,40}\.?\d{0,60}|\.\d{1,60})$/.test(value);
    return isPlainNumber ? decimalText(value) : value;
  });
  return checkedText((text) => decimalFault(text, rule), canonical);
}

export function wholeNumberField(min: number, max: number) {
  return yup
    .number()
    .transform((value: unknown, original: unknown) => (blankAsMissing(original) === undefined ? undefined : value))
    .typeError(refusal('notWholeNumber'))
    .integer(refusal('notWholeNumber'))
    .min(min, refusal('tooSmall', { min }))
    .max(max, refusal('tooLarge', { max }));
}

export function flagField() {
  return yup.boolean().typeError(refusal('wrongType')).transform(blankAsMissing);
}

export function listField<T>(item: yup.ISchema<T>) {
  return yup.array(item).typeError(refusal('wrongType')).nonNullable(refusal('wrongType'));
}

export function shape<S extends yup.ObjectShape>(fields: S) {
  return yup.object(fields).typeError(refusal('wrongType')).nonNullable(refusal('wrongType'));
}

interface Validates<T> {
  validateSync(value: unknown, options: yup.ValidateOptions): T;
}

/** The tidied value without unknown fields. Throws a ProblemError that names each bad field. */
export function validate<T>(schema: Validates<T>, input: unknown, context?: ValidationContext): T {
  try {
    return schema.validateSync(input, { abortEarly: false, stripUnknown: true, disableStackTrace: true, context });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    const fields: Record<string, Problem> = {};
    for (const { path, errors } of error.inner.length > 0 ? error.inner : [error]) {
      fields[path || 'body'] ??= isProblem(errors[0]) ? errors[0] : problem('wrongType');
    }
    throw new ProblemError(invalidFields(fields));
  }
}
