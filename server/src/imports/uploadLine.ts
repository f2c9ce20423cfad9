import { LIMITS } from '@fire/core';
import { refuse } from '../http/errors';
import { oneAtATime } from '../oneAtATime';

/** Reading a file takes many times its size in memory, so a user's files are read one at a time, and few may wait. */
export function uploadLine(limit: number = LIMITS.uploadBytesInHand) {
  const inLine = oneAtATime();
  const bytesInHand = new Map<string, number>();

  function add(userId: string, bytes: number) {
    const sum = (bytesInHand.get(userId) ?? 0) + bytes;
    if (sum > limit) throw refuse('tooManyUploads', { megabytes: limit / 2 ** 20 });
    if (sum > 0) bytesInHand.set(userId, sum);
    else bytesInHand.delete(userId);
  }

  return async <T>(userId: string, bytes: number, read: () => Promise<T>): Promise<T> => {
    add(userId, bytes);
    return inLine(userId, read).finally(() => add(userId, -bytes));
  };
}
