import { expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from './server';
import { simulate } from './simulate';

const seeds = Number(process.env.SEEDS ?? 100);
const first = Number(process.env.FIRST_SEED ?? 1);

test(
  `three phones converge and lose nothing, on ${seeds} seeds`,
  { timeout: 0 },
  async () => {
    // Outside production, redux-persist logs each write that fails.
    const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
    const server = await startServer();
    onTestFinished(async () => void (await server.close()));
    const events: Record<string, number> = {};
    const count = (event: string) => (events[event] = (events[event] ?? 0) + 1);
    const failures: string[] = [];

    for (let seed = first; seed < first + seeds; seed++) {
      await simulate(server, seed, count).catch((error) =>
        failures.push(`seed ${seed}: ${error.message}`),
      );
      logged.mockClear();
    }

    if (process.env.SEEDS)
      console.log({ seeds, failures: failures.length, ...events });
    expect(failures).toEqual([]);
    // The troubles must really have come up, which a seed or two cannot promise.
    if (seeds < 100) return;
    expect(Object.keys(events)).toEqual(
      expect.arrayContaining([
        'saved',
        'failed',
        'killed',
        '401',
        'conflict',
        'overrode',
        'refused',
        'restored',
      ]),
    );
  },
);
