/**
 * A long job that pauses often, yielding how far it is from 0 to 1, so that its
 * caller can let the screen draw in between.
 */
export type Work<Result> = Generator<number, Result, void>;

export function* mapWork<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
): Work<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(convert(item, results.length));
    yield results.length / items.length;
  }
  return results;
}

/** Runs `work` as the stretch from `from` to `to` of a longer job. */
export function* partOf<Result>(
  work: Work<Result>,
  from: number,
  to: number,
): Work<Result> {
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

/** Runs a job to its end without pausing. */
export function finish<Result>(work: Work<Result>): Result {
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
  }
}
