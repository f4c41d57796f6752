import type { FieldErrors } from '../records/validate';

/** What the server puts under `error` when it refuses or fails. */
export interface ApiProblem {
  code: string;
  /** Fit to show to the hairdresser. */
  message: string;
  fields?: FieldErrors;
}
