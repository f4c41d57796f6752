import { z } from 'zod';

const measure = z.number().nonnegative().nullable();

/** The parts of Valhalla's answers that are read. */
export const answers = {
  locate: z.array(z.object({ edges: z.array(z.unknown()).nullable() })),
  sources_to_targets: z.object({
    sources_to_targets: z.array(
      z.array(z.object({ distance: measure, time: measure })),
    ),
  }),
};

export type Action = keyof typeof answers;
export type Answer<A extends Action> = z.output<(typeof answers)[A]>;

/** Valhalla's API, whether embedded or on another server. */
export interface Valhalla {
  /** Null when no road joins the places. Rejects with `EngineDown`. */
  ask<A extends Action>(action: A, request: object): Promise<Answer<A> | null>;
  close(): void;
}

/** How many questions of one call are under way at a time. */
export const QUESTIONS_AT_ONCE = 2;

/** Too far apart, in unconnected regions, no road nearby, and no path (twice). */
export const noRoadCodes = [154, 170, 171, 441, 442];
