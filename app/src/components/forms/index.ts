export { AmountInput } from './AmountInput';
export { CurrencyField } from './CurrencyField';
export { DateInput } from './DateInput';
export { Editor } from './Editor';
export { FieldFrame, FieldPair, PickerButton } from './FieldFrame';
export {
  AmountField,
  DateField,
  FormError,
  MonthField,
  PasswordField,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
  useField,
} from './fields';
export { showProblem } from './formErrors';
export { KeyboardSafe } from './KeyboardSafe';
export { MonthInput } from './MonthInput';
export { RecordGone } from './RecordGone';
export { OptionSheet, SegmentedInput, SelectInput } from './SelectInput';
export { PasswordInput, TextInput } from './TextInput';
export { useLeaveGuard } from './useLeaveGuard';
export { useSchemaForm, useSubmit, type Form, type FormResult, type FormValues } from './useSchemaForm';
