import type { Command } from 'commander';

export function addMarketCommands(program: Command): void {
  program.command('market').description('feed prices, rates, dividends and symbols to every user');
}
