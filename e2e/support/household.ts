import { readFileSync } from 'node:fs';
import { referenceJson, referencePath } from '../../core/test/support/reference';
import type { ApiUser } from './user';

export { REFERENCE_DIR, referenceJson, referencePath } from '../../core/test/support/reference';

/** Six years of trades and the real market files that value them, as the user's own uploads. */
export async function importHousehold(user: ApiUser) {
  const expected = referenceJson('cases/household.expected.json');
  for (const [symbol, { file, currency }] of Object.entries<any>(expected.marketFiles)) {
    await user.importMarket(readFileSync(referencePath(file)), { symbol, ...(currency && { currency }) });
  }
  await user.importTransactions(readFileSync(referencePath('cases/household.csv')));
  return expected;
}
