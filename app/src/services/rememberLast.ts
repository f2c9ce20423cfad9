import { sameItems } from '@fire/core';

/** Works a result out again only when an argument is another object, so every screen shares one computation. */
export function rememberLast<A extends unknown[], R>(workOut: (...args: A) => R): (...args: A) => R {
  let last: { args: A; result: R } | undefined;
  return (...args) => {
    if (!last || !sameItems(last.args, args)) last = { args, result: workOut(...args) };
    return last.result;
  };
}
