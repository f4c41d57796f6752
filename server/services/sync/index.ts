import type { Database } from '../../models/schema';
import { createPull } from './pull';
import { createPush } from './push';

export const createSync = (db: Database, now: () => number) => ({
  push: createPush(db, now),
  ...createPull(db, now),
});

export type Sync = ReturnType<typeof createSync>;
