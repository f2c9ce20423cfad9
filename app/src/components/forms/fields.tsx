import { useLayoutEffect } from 'react';
import {
  useController,
  useFormState,
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { useProblemText } from '../../hooks/useProblemText';
import { Notice } from '../common/Notice';
import { SwitchRow, type SwitchRowProps } from '../common/SwitchRow';
import { AmountInput, type AmountInputProps } from './AmountInput';
import { DateInput, type DateInputProps } from './DateInput';
import { FieldFrame } from './FieldFrame';
import { fieldsOnScreen, problemIn } from './formErrors';
import { MonthInput, type MonthInputProps } from './MonthInput';
import { SegmentedInput, SelectInput, type SegmentedInputProps, type SelectInputProps } from './SelectInput';
import { PasswordInput, TextInput, type TextInputProps } from './TextInput';
import { formProblem } from './useSchemaForm';

interface Binding<Values extends FieldValues, Output, Name extends Path<Values> = Path<Values>> {
  control: Control<Values, object, Output>;
  name: Name;
  /** Called after the user changes the field. */
  onChanged?: (value: PathValue<Values, Name>) => void;
}

/** Binds any input to a form: spread the result on it. */
export function useField<Values extends FieldValues, Output, Name extends Path<Values>>({
  control,
  name,
  onChanged,
}: Binding<Values, Output, Name>) {
  const { field, fieldState } = useController({ control, name });
  const textOf = useProblemText();
  useLayoutEffect(() => {
    fieldsOnScreen(control).add(name);
    return () => void fieldsOnScreen(control).delete(name);
  }, [control, name]);

  const cause = problemIn(fieldState.error);
  return {
    value: field.value,
    error: cause && textOf(cause),
    onChange: (value: unknown) => {
      field.onChange(value);
      onChanged?.(value as PathValue<Values, Name>);
    },
    /** For inputs that can take the focus, which the first bad one then does. */
    ref: field.ref,
  };
}

type Bound<Props, Values extends FieldValues, Output, Name extends Path<Values>> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> &
  Binding<Values, Output, Name>;

function useBound<Rest, V extends FieldValues, O, N extends Path<V>>({
  control,
  name,
  onChanged,
  ...rest
}: Rest & Binding<V, O, N>) {
  return { ...rest, ...useField({ control, name, onChanged }) };
}

const unfocusable = <Props extends { ref: unknown }>({ ref, ...props }: Props) => props;

export function TextField<V extends FieldValues, O, N extends Path<V>>(props: Bound<TextInputProps, V, O, N>) {
  return <TextInput {...useBound(props)} />;
}

export function PasswordField<V extends FieldValues, O, N extends Path<V>>(props: Bound<TextInputProps, V, O, N>) {
  return <PasswordInput {...useBound(props)} />;
}

export function AmountField<V extends FieldValues, O, N extends Path<V>>(props: Bound<AmountInputProps, V, O, N>) {
  const { value, ...input } = useBound(props);
  return <AmountInput {...input} value={String(value ?? '')} />;
}

export function DateField<V extends FieldValues, O, N extends Path<V>>(props: Bound<DateInputProps, V, O, N>) {
  return <DateInput {...unfocusable(useBound(props))} />;
}

export function MonthField<V extends FieldValues, O, N extends Path<V>>(props: Bound<MonthInputProps, V, O, N>) {
  return <MonthInput {...unfocusable(useBound(props))} />;
}

export function SelectField<V extends FieldValues, O, N extends Path<V>>(
  props: Bound<SelectInputProps<unknown>, V, O, N>,
) {
  return <SelectInput {...unfocusable(useBound(props))} />;
}

export function SegmentedField<V extends FieldValues, O, N extends Path<V>>(
  props: Bound<SegmentedInputProps<unknown>, V, O, N>,
) {
  return <SegmentedInput {...unfocusable(useBound(props))} />;
}

export function SwitchField<V extends FieldValues, O, N extends Path<V>>(props: Bound<SwitchRowProps, V, O, N>) {
  const { value, error, ...row } = unfocusable(useBound(props));
  return (
    <FieldFrame hideLabel label={row.label} error={error}>
      <SwitchRow {...row} value={!!value} />
    </FieldFrame>
  );
}

/** Shows the refusal that belongs to no field on the screen. An Editor has one already. */
export function FormError<V extends FieldValues, O>({ control }: { control: Control<V, object, O> }) {
  const textOf = useProblemText();
  const cause = formProblem(control, useFormState({ control }).errors);
  return cause ? <Notice tone="danger" message={textOf(cause)} /> : null;
}
