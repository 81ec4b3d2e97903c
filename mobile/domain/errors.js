/** An error whose `code` has translated text under `errors` in the locale files. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}
