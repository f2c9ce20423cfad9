import { problem } from '@fire/core';
import { describe, expect, test } from 'vitest';
import { answering, down, household, restart, sharedServer, working, type Wire } from './support';

const server = sharedServer();

const price = (day: number, amount = 100) => ({ symbol: 'ACME', date: `2026-03-0${day}`, price: amount });

/** A price typed for the 1st, open in the phone's editor. Saving it under another date moves it. */
async function openPrice() {
  const home = await household(server());
  await home.phone.app.put('typed-prices', price(1));
  const editor = home.phone.app.edit('typed-prices', { id: 'ACME@2026-03-01' });
  const stored = async () => (await home.onServer('typed-prices')).map((row) => `${row.date.at(-1)}: ${row.price}`);
  return { ...home, editor, stored };
}

describe('a row whose move is refused stays where it was', () => {
  test('while the editor waits', async () => {
    const { laptop, phone, editor, stored } = await openPrice();
    await laptop.app.put('typed-prices', price(2, 120));
    expect((await editor.save(price(2))).ok).toBe(false);
    await phone.app.sync();
    expect([await stored(), phone.device.store.keysIn('queue')]).toEqual([['1: 100', '2: 120'], []]);
  });

  test.each([
    ['discard', ['1: 100', '2: 120']],
    ['retry', ['2: 100']],
  ])('on a later retry, until the user chooses to %s', async (choice, expected) => {
    const { laptop, phone, editor, stored } = await openPrice();
    await phone.connect(down);
    await editor.save(price(2));
    await laptop.app.put('typed-prices', price(2, 120));
    await phone.connect();
    const app = await restart(phone.app, phone.device);
    expect(await stored()).toEqual(['1: 100', '2: 120']);

    await app.workspace.saver[choice](app.state.needsAttention[0].id);
    await app.sync();
    expect([await stored(), phone.device.store.keysIn('queue')]).toEqual([expected, []]);
  });

  test.each([1, 3])('and a fix with day %i leaves it on that day alone', async (day) => {
    const { phone, editor, stored } = await openPrice();
    await phone.connect(down);
    await editor.save(price(2));
    const refusingPuts: Wire = (request, deliver) =>
      ((request.body as any)?.record ? answering(422, problem('invalid')) : working)(request, deliver);
    await phone.connect(refusingPuts);
    await phone.connect();

    const fixEditId = phone.app.state.needsAttention[0].id;
    expect((await phone.app.edit('typed-prices', { fixEditId }).save(price(day))).ok).toBe(true);
    expect([await stored(), phone.device.store.keysIn('queue')]).toEqual([[`${day}: 100`], []]);
  });
});
