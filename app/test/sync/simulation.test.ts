import { afterAll, expect, test, vi } from 'vitest';
import { World } from './simulation/world';
import { sharedServer } from './support';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 20) }, (_, index) => FIRST_SEED + index);

// React Query's persister reports each read that an app's death cuts short.
vi.spyOn(console, 'error').mockImplementation(() => undefined);
vi.spyOn(console, 'warn').mockImplementation(() => undefined);

const server = sharedServer();
const events: Record<string, number> = {};
const count = (event: string) => void (events[event] = (events[event] ?? 0) + 1);

test.each(SEEDS)('three devices lose no edit, apply none twice and converge: seed %i', async (seed) => {
  await new World(server(), seed, count).play();
});

test.runIf(SEEDS.length >= 20)('the seeds between them met every kind of trouble', () => {
  const troubles = [
    'lost request',
    'lost answer',
    'late request',
    'repeat',
    '5xx',
    '401',
    'overtaken',
    'killed midway',
  ];
  const outcomes = ['refused inline', 'saved and applied', 'saved and shown', 'attention: fix', 'attention: discard'];
  expect(Object.keys(events)).toEqual(
    expect.arrayContaining([...troubles, 'wrong clock', 'data deleted', ...outcomes]),
  );
});

afterAll(() => {
  if (process.env.SIMULATION_SEEDS) console.table(events);
});
