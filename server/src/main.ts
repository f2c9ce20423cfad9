import { fileURLToPath } from 'node:url';
import { ProblemError } from '@fire/core';
import { Command } from 'commander';
import { addBackupCommands } from './commands/backups';
import { addFeedbackCommands } from './commands/feedback';
import { serve } from './commands/serve';
import { addUserCommands } from './commands/user';
import { addMarketCommands } from './imports/command';
import { OperatorError } from './operatorError';

// This file runs as dist/main.js, beside the exported web app.
const WEB_ROOT = fileURLToPath(new URL('web', import.meta.url));

const program = new Command('fire-asset-tracker').description('The Fire Asset Tracker server and its upkeep.');

program
  .command('serve')
  .description('serve the API and the web app (settings: PORT, HOST, FIRE_DATA_DIR, DATABASE_URL)')
  .action(() => serve(WEB_ROOT));

addMarketCommands(program);
addBackupCommands(program);
addFeedbackCommands(program);
addUserCommands(program);

/** Errors of the system and the databases carry a code, and their message names the cause. Any other is a bug. */
const explainsItself = (error: unknown): error is Error =>
  error instanceof OperatorError || error instanceof ProblemError || (error instanceof Error && 'code' in error);

try {
  await program.parseAsync();
} catch (error) {
  if (!explainsItself(error)) throw error;
  console.error(`error: ${error.message || String(Reflect.get(error, 'code'))}`);
  process.exitCode = 1;
}
