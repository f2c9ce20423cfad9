export const auth = {
  tagline: 'Your way to financial independence',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  serverAddress: 'Server address',
  serverHint: 'The server that keeps your records.',
  changeServer: 'Change server',
  expired: 'Please sign in again. Edits that were not sent are still on this device.',
  forgotten: 'Forgot your password? Whoever runs this server can reset it.',
  signIn: { title: 'Welcome back', action: 'Sign in', other: 'New here? Sign up' },
  signUp: { title: 'Create your login', action: 'Sign up', other: 'Have a login? Sign in' },
  fetching: 'Bringing your records to this device',
  onboarding: {
    title: 'Welcome',
    tagline: 'You can change these later in Settings.',
    action: 'Get started',
  },
};
