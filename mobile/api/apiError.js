import { AppError } from '../domain/errors';

/** A failed request. `status` is 0 if no response arrived. */
export class ApiError extends AppError {
  /** @param {import('./schema').components['schemas']['Error'] & { status: number }} details */
  constructor({ status, code, message, fieldErrors }) {
    super(code, message);
    this.status = status;
    this.fieldErrors = fieldErrors;
  }
}
