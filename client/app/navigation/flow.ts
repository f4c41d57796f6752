import type { ComponentType } from 'react';

/** What one part of the app adds to the navigator. */
export interface Flow<Params> {
  /** Each is `() => Screen`, so that its code loads when it first opens. */
  screens: { [Name in keyof Params]?: () => ComponentType<any> };
  /** Draws nothing, and is mounted for as long as the diary is open. */
  Background?: ComponentType;
}
