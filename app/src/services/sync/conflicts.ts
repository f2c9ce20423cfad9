import type { Problem } from '@fire/core';

export const isStaleRefusal = ({ code }: Problem) => code === 'staleCopy' || code === 'deletedElsewhere';

/** Another device's work stands in the way, rather than a rule, so the user may overrule it. */
export const isConflict = (refusal: Problem) => isStaleRefusal(refusal) || refusal.code === 'accountGainedTransactions';

/** How many transactions a refusal to delete an account says that it holds. */
export const transactionCountIn = ({ code, params }: Problem) =>
  code === 'accountGainedTransactions' ? Number(params?.count) : undefined;
