import type { ApiProblem } from '@roundbrush/core/api/errors';
import type { FieldErrors } from '@roundbrush/core/records/validate';

/** A call that failed. Its message is fit to show. */
export class ApiError extends Error {
  /** 0 when no answer came. */
  readonly status: number;
  readonly code: string;
  readonly fields?: FieldErrors;

  constructor(status: number, problem: ApiProblem) {
    super(problem.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = problem.code;
    this.fields = problem.fields;
  }
}
