export interface BuildOptions {
  /** Told the step under way and, where it is known, the share done. */
  progress?: (step: string, share?: number) => void;
  signal?: AbortSignal;
  /** Take the file as whole, even if it ends as one that was cut short does. */
  complete?: boolean;
}
