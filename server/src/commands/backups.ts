import { resolve } from 'node:path';
import type { Command } from 'commander';
import { backUp, restore } from '../db/backups';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';

function sqliteFolder(): string {
  const { dataDir, databaseUrl } = readSettings(process.env);
  if (databaseUrl) throw new OperatorError('DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore.');
  return dataDir;
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy the SQLite database to a new file; safe while serving')
    .argument('<file>')
    .action(async (file: string) => {
      await backUp(sqliteFolder(), resolve(file));
      console.log(`Backed up to ${resolve(file)}`);
    });

  program
    .command('restore')
    .description('replace the SQLite database with a backup and end every sign-in; safe while serving')
    .argument('<file>')
    .action(async (file: string) => {
      const replaced = await restore(sqliteFolder(), resolve(file), new Date());
      console.log(`Restored ${resolve(file)}. Everyone must sign in again.`);
      if (replaced) console.log(`The data that it replaced is in ${replaced}. Delete that once you are sure.`);
    });
}
