import { useState } from 'react';
import type { OnProgress } from './in-slices';

export interface JobProgress {
  label: string;
  fraction: number;
}

/** Starts a stage of a job, and returns the way to report how far it is. */
export type Stage = (label: string) => OnProgress;
export type RunJob = <Result>(
  job: (stage: Stage) => Promise<Result>,
) => Promise<Result>;

/** The progress of the long job that is under way, if any. */
export function useJob() {
  const [progress, setProgress] = useState<JobProgress | null>(null);

  const stage: Stage = (label) => {
    setProgress({ label, fraction: 0 });
    return (fraction) => setProgress({ label, fraction });
  };
  const run: RunJob = (job) => job(stage).finally(() => setProgress(null));
  return { progress, run };
}
