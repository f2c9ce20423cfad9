import { compareText, dayField, shape, validate, type Feedback } from '@fire/core';
import type { Command } from 'commander';
import type { Database } from '../db/schema';
import { terminalText } from './terminalText';
import { withServices } from './withServices';

type SentFeedback = Feedback & { email: string };

const optionsSchema = shape({ since: dayField({ allowFuture: true }) });

async function readFeedback(db: Database): Promise<SentFeedback[]> {
  const rows = await db
    .selectFrom('users')
    .innerJoin('records', 'records.userId', 'users.id')
    .select(['email', 'data'])
    .where('kind', '=', 'feedback')
    .where('data', 'is not', null)
    .execute();
  return rows
    .map(({ email, data }) => ({ ...(JSON.parse(data!) as Feedback), email }))
    .sort((a, b) => compareText(a.createdAt, b.createdAt));
}

/** A message is indented, so that no line of it can pass for another message's heading. */
function describe({ createdAt, email, replyTo, appVersion, message }: SentFeedback): string {
  const heading = [createdAt, email, `app ${appVersion}`, ...(replyTo ? [`reply to ${replyTo}`] : [])].join('  ');
  return [heading, ...message.split(/\r?\n/).map((line) => `    ${line}`), ''].map(terminalText).join('\n');
}

export function addFeedbackCommands(program: Command): void {
  program
    .command('feedback')
    .description('read what users have sent')
    .command('list')
    .description('print the feedback, oldest first')
    .option('--since <date>', 'only from this day on (YYYY-MM-DD, UTC)')
    .action((options: unknown) =>
      withServices(async ({ db }) => {
        const { since = '' } = validate(optionsSchema, options);
        const sent = (await readFeedback(db)).filter(({ createdAt }) => createdAt >= since);
        console.log(sent.map(describe).join('\n') || 'No feedback.');
      }),
    );
}
