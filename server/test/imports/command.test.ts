import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS } from '@fire/core';
import { Command } from 'commander';
import { afterEach, expect, test, vi } from 'vitest';
import { addMarketCommands } from '../../src/imports/command';
import { importWorld, lines } from './support';

const world = importWorld();
afterEach(() => void vi.unstubAllEnvs());

function fileOf(name: string, text: string) {
  const path = join(world.server.storage.folder, name);
  writeFileSync(path, text);
  return path;
}

/** Runs on the database of the running server. */
async function marketImport(...args: string[]) {
  for (const [name, value] of Object.entries({ DATABASE_URL: '', ...world.server.storage.env }))
    vi.stubEnv(name, value);
  const printed: string[] = [];
  const spies = (['log', 'error'] as const).map((level) =>
    vi.spyOn(console, level).mockImplementation((line) => printed.push(line)),
  );
  const program = new Command();
  addMarketCommands(program);
  await program.parseAsync(['market', 'import', ...args], { from: 'user' });
  const failed = process.exitCode === 1;
  process.exitCode = undefined;
  for (const spy of spies) spy.mockRestore();
  return { failed, text: printed.join('\n') };
}

test('a good file reaches every user, although another beside it is refused', async () => {
  const good = fileOf('good.csv', lines('date,symbol,close', '2024-01-12,QQQ,400'));
  const { failed, text } = await marketImport(
    fileOf('bare.csv', lines('Date,Close', '2024-01-12,5')),
    'missing.csv',
    good,
  );
  expect(failed).toBe(true);
  expect(text).toMatch(
    /bare.csv: The file names no symbol.*--symbol.*\n.*missing.csv: ENOENT.*\n.*good.csv: stored 1 value/,
  );
  expect((await world.user.get('/prices?symbols=QQQ')).body).toMatchObject([{ price: 400, source: 'server' }]);
});

test('each refusal names the option that answers it', async () => {
  const first = fileOf('first.csv', lines('Date,Last Trade', '01/02/2024,5'));
  const options = ['--symbol', 'SCHD', '--answer', 'column.close=2'];
  expect((await marketImport(first, '--symbol', 'SCHD')).text).toContain('--answer column.close=1|2');
  expect((await marketImport(first, ...options)).text).toContain('--date-order mdy|dmy');
  expect((await marketImport(first, ...options, '--date-order', 'dmy')).failed).toBe(false);

  const second = fileOf('second.csv', lines('Date,Close', '2024-02-01,50'));
  expect((await marketImport(second, '--symbol', 'SCHD')).text).toMatch(/Answer with --replace\.$/);
  await marketImport(second, '--symbol', 'SCHD', '--replace', '--dry-run');
  expect(await world.closes('SCHD')).toEqual({ '2024-02-01': 5 });
  await marketImport(second, '--symbol', 'SCHD', '--replace');
  expect(await world.closes('SCHD')).toEqual({ '2024-02-01': 50 });
});

test('a file past the limit is refused unread', async () => {
  const path = fileOf('huge.csv', '');
  truncateSync(path, LIMITS.commandLineFileBytes + 1);
  expect(await marketImport(path)).toEqual({ failed: true, text: expect.stringContaining('500 MB') });
});
