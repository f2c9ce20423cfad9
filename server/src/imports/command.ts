import { readFile, stat } from 'node:fs/promises';
import { DATE_ORDERS, DECIMAL_MARKS, ENCODINGS, isSet, latestDayOnEarth, LIMITS, parseAnswers } from '@fire/core';
import { ProblemError, type Answers, type MarketReport } from '@fire/core';
import type { Command } from 'commander';
import { withServices } from '../commands/withServices';
import { refuse } from '../http/errors';
import { OperatorError } from '../operatorError';
import type { Services } from '../services';
import { importMarket } from './market';
import { isRefused, refusalIn, withAdvice } from './refusal';

const MOST_LINES = 10;

const spellOption = (option: string) =>
  option.includes('.') ? `--answer ${option}=` : `--${option.replace(/[A-Z]/g, (upper) => `-${upper.toLowerCase()}`)} `;

const counted = (count: number, noun: string) => `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

function firstOf(lines: string[]): string[] {
  return lines.length > MOST_LINES ? [...lines.slice(0, MOST_LINES), `and ${lines.length - MOST_LINES} more`] : lines;
}

const errorLines = ({ errors }: MarketReport) => firstOf(errors.map(({ row, message }) => `row ${row}: ${message}`));

function describe(report: MarketReport, answers: Answers): string {
  const { added, skipped, series, listings, replaced, takenAsDollars } = report;
  const seriesLines = series.map(
    ({ kind, symbol, currency, count, from, to }) =>
      `${symbol}: ${counted(count, kind.slice(0, -1))} in ${currency}, ${from} to ${to}`,
  );
  return [
    `${isSet(answers.dryRun) ? 'would store' : 'stored'} ${counted(added, listings > 0 ? 'symbol' : 'value')}, skipped ${counted(skipped, 'row')}`,
    ...firstOf(seriesLines),
    ...(replaced.length > 0 ? [`replaced the stored closes of ${firstOf(replaced).join(', ')}`] : []),
    ...(takenAsDollars.length > 0
      ? [`taken as US tickers in USD (give --currency if not): ${firstOf(takenAsDollars).join(', ')}`]
      : []),
    ...errorLines(report).map((line) => `left out ${line}`),
  ].join('\n  ');
}

async function importFile(services: Services, path: string, answers: Answers): Promise<string> {
  const limit = LIMITS.commandLineFileBytes;
  if ((await stat(path)).size > limit) throw refuse('fileTooLarge', { megabytes: limit / 2 ** 20 });
  const report = withAdvice(await importMarket(services, await readFile(path), answers), spellOption);
  if (!isRefused(report, answers)) return describe(report, answers);
  // Here `replace` is a switch, which takes no value.
  if (report.blocked) throw new OperatorError(refusalIn(report).message.replace('--replace true', '--replace'));
  throw new OperatorError(
    ['nothing was stored (--skip-errors stores the other rows)', ...errorLines(report)].join('\n  '),
  );
}

/** Each file is stored or refused on its own, so one bad download does not hold back a scheduled job's others. */
async function importFiles(paths: string[], { answer = [], ...options }: { answer?: string[] }) {
  const pairs = answer.map((pair) => [pair.split('=', 1)[0], pair.slice(pair.indexOf('=') + 1)]);
  await withServices(async (services) => {
    const answers = parseAnswers(
      { ...Object.fromEntries(pairs), ...options },
      { latestDay: latestDayOnEarth(services.now()) },
    );
    for (const path of paths) {
      try {
        console.log(`${path}: ${await importFile(services, path, answers)}`);
      } catch (error) {
        const isFileFault = error instanceof Error && 'syscall' in error;
        if (!(error instanceof ProblemError || error instanceof OperatorError || isFileFault)) throw error;
        console.error(`error: ${path}: ${error.message}`);
        process.exitCode = 1;
      }
    }
  });
}

export function addMarketCommands(program: Command): void {
  program
    .command('market')
    .description('feed prices, rates, dividends and symbols to every user')
    .command('import')
    .description('read CSV, TSV or xlsx files of daily closes, rates, dividends or symbols')
    .argument('<file...>')
    .option('--symbol <symbol>', 'for a file that names none, such as SPY, 005930 or USD/KRW')
    .option('--currency <code>', 'for symbols whose currency is not known')
    .option('--date <YYYY-MM-DD>', 'for a file of one day with no date column')
    .option('--replace', 'where the file disagrees with the stored closes, replace that history')
    .option('--date-order <order>', DATE_ORDERS.join(', '))
    .option('--decimal <mark>', DECIMAL_MARKS.join(', '))
    .option('--encoding <name>', ENCODINGS.join(', '))
    .option('--sheet <name>', 'of a workbook with several')
    .option('--answer <option=value>', 'answer any other question; may be repeated', (pair, pairs: string[] = []) => [
      ...pairs,
      pair,
    ])
    .option('--skip-errors', 'store the good rows of a file that also has bad ones')
    .option('--dry-run', 'check the files and store nothing')
    .action(importFiles);
}
