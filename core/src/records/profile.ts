import type * as yup from 'yup';
import { choiceField, emailField, idField, instantField, passwordField, REQUIRED, shape, textField } from './fields';

export const BASE_CURRENCIES = ['KRW', 'USD'] as const;
export type BaseCurrency = (typeof BASE_CURRENCIES)[number];

export const profileSchema = shape({
  id: idField().required(REQUIRED),
  displayName: textField(40).required(REQUIRED),
  baseCurrency: choiceField(BASE_CURRENCIES).required(REQUIRED),
  createdAt: instantField().required(REQUIRED),
});
export type Profile = yup.InferType<typeof profileSchema>;

export const signUpSchema = shape({ email: emailField().required(REQUIRED), password: passwordField() });
export const signInSchema = signUpSchema.shape({ password: passwordField(1) });
export type Credentials = yup.InferType<typeof signUpSchema>;

export const passwordChangeSchema = shape({ currentPassword: passwordField(1), newPassword: passwordField() });
export type PasswordChange = yup.InferType<typeof passwordChangeSchema>;

export const feedbackSchema = shape({
  id: idField().required(REQUIRED),
  message: textField(2000, 10).required(REQUIRED),
  replyTo: emailField(),
  appVersion: textField(40).default('unknown'),
  createdAt: instantField().required(REQUIRED),
});
export type Feedback = yup.InferType<typeof feedbackSchema>;
