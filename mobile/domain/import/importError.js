import { AppError } from '../errors';

/** A reason to refuse a whole file. `values` are interpolated into the translated message. */
export class ImportError extends AppError {
  constructor(code, message, values) {
    super(code, message);
    this.values = values;
  }
}
