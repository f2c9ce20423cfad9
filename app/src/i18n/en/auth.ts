export const auth = {
  tagline: 'Your assets, and the date you reach financial independence',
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
  onboarding: {
    title: 'Welcome',
    tagline: 'Two things to start with. You can change both later.',
    action: 'Get started',
  },
};
