import type { Valhalla } from './valhalla';

/**
 * Gives each question to the least busy engine. The first wins a tie, so the
 * others are not even started until there is work for two.
 */
export function valhallaPool(engines: Valhalla[]): Valhalla {
  const pool = engines.map((engine) => ({ engine, waiting: 0 }));
  return {
    ask(action, request) {
      const idlest = pool.reduce((a, b) => (b.waiting < a.waiting ? b : a));
      idlest.waiting++;
      return idlest.engine.ask(action, request).finally(() => idlest.waiting--);
    },
    close: () => engines.forEach((engine) => engine.close()),
  };
}
