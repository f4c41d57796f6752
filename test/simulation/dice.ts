import { createHash } from 'node:crypto';

/** Chance that repeats for a seed. */
export function createDice(seed: number) {
  let pool = Buffer.alloc(0);
  let refills = 0;

  function bytes(count: number) {
    if (pool.length < count) {
      pool = createHash('shake128', { outputLength: 4096 })
        .update(`${seed} ${refills++}`)
        .digest();
    }
    const taken = pool.subarray(0, count);
    pool = pool.subarray(count);
    return taken;
  }

  const random = () => bytes(4).readUInt32LE() / 2 ** 32;
  const below = (limit: number) => Math.floor(random() * limit);
  return {
    random,
    below,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
    /** Runs one of the actions, each as likely as its weight says. */
    oneOf<Result>(actions: [weight: number, action: () => Result][]) {
      let roll = random() * actions.reduce((sum, [weight]) => sum + weight, 0);
      return actions.find(([weight]) => (roll -= weight) < 0)![1]();
    },
    newId: () =>
      bytes(16)
        .toString('hex')
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}

export type Dice = ReturnType<typeof createDice>;
