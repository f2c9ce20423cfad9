import type { PriceSource } from '@fire/core';
import { OPERATOR, type Database } from '../db/schema';

/** Whose view of the market is read: the operator's data, the user's files and, if `typed`, what they typed. */
export interface Viewer {
  db: Database;
  userId: string;
  typed: boolean;
}

export const ownersSeenBy = (userId: string) => [OPERATOR, userId];

export const sourceOf = (ownerId: string): PriceSource => (ownerId === OPERATOR ? 'server' : 'imported');
