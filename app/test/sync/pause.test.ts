import { expect, test } from 'vitest';
import { Observable } from '../../src/services/observable';
import { Pause } from '../../src/services/pause';

test('a pause holds every observable at one moment, and tells its listeners when it ends', () => {
  const [trades, prices] = [new Observable({ count: 1 }), new Observable({ count: 1 })];
  const pause = new Pause();
  const read = () => [pause.read(trades).count, pause.read(prices).count];
  let heard = read();
  pause.subscribe(trades, () => (heard = read()));

  pause.begin();
  prices.update({ count: 2 });
  trades.update({ count: 2 });
  expect(heard).toEqual([1, 1]);
  pause.end();
  expect(heard).toEqual([2, 2]);
});
