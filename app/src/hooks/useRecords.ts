import { accountsInOrder, goalOf, profileOf } from '@fire/core';
import type { Account, BaseCurrency, Goal, Kind, Profile, RecordSet } from '@fire/core';
import { rememberLast } from '../services/rememberLast';
import { useObserved, useWorkspace } from './useWorkspace';

function useRecordPart<Part>(select: (records: RecordSet) => Part): Part {
  return useObserved(useWorkspace().local.state, ({ records }) => select(records));
}

/** The stored records with the queue applied. The map and each record keep their identity while unchanged. */
export function useRecords<K extends Kind>(kind: K): RecordSet[K] {
  return useRecordPart((records) => records[kind]);
}

export function useRecordSet(): RecordSet {
  return useRecordPart((records) => records);
}

export function useProfile(): Profile | undefined {
  return useRecordPart(profileOf);
}

export function useBaseCurrency(): BaseCurrency {
  return useRecordPart((records) => profileOf(records)?.baseCurrency ?? 'KRW');
}

export function useGoal(): Goal | undefined {
  return useRecordPart(goalOf);
}

const sorted = rememberLast(accountsInOrder);

/** Archived ones too. */
export function useAccounts(): readonly Account[] {
  return sorted(useRecords('accounts'));
}
