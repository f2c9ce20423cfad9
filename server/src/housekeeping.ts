import { daysAfter } from './auth/sessions';
import type { Services } from './services';

/** A repeat that comes later still has no second effect: its base revision is stale by then. */
const RECEIPT_DAYS = 180;

export async function removeExpiredRows({ db, now }: Services): Promise<void> {
  const instant = now().toISOString();
  await db.deleteFrom('sessions').where('expiresAt', '<=', instant).execute();
  await db.deleteFrom('attempts').where('windowEndsAt', '<=', instant).execute();
  await db.deleteFrom('receipts').where('createdAt', '<', daysAfter(now(), -RECEIPT_DAYS)).execute();
}
