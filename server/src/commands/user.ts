import { signUpSchema, validate } from '@fire/core';
import type { Command } from 'commander';
import { createLogin, resetPassword } from '../auth/logins';
import { randomPassword } from '../auth/passwords';
import { OperatorError } from '../operatorError';
import { withServices } from './withServices';

/** The password is made here and never taken as an argument, which would leave it in the shell's history. */
const newCredentials = (email: string) => validate(signUpSchema, { email, password: randomPassword() });

export function addUserCommands(program: Command): void {
  const user = program.command('user').description('manage logins');

  user
    .command('add')
    .description('make a login with a random password, also while sign-up is closed')
    .argument('<email>')
    .action((email: string) =>
      withServices(async ({ db }) => {
        const credentials = newCredentials(email);
        if (!(await createLogin(db, credentials))) throw new OperatorError(`${email} already has a login.`);
        console.log(`Password for ${credentials.email}: ${credentials.password}`);
      }),
    );

  user
    .command('reset-password')
    .description("give a login a new random password, and end that user's sign-ins")
    .argument('<email>')
    .action((email: string) =>
      withServices(async ({ db }) => {
        const credentials = newCredentials(email);
        if (!(await resetPassword(db, credentials))) throw new OperatorError(`${email} has no login.`);
        console.log(`New password for ${credentials.email}: ${credentials.password}`);
      }),
    );
}
