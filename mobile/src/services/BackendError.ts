type BackendFailure = 'timeout' | 'unreachable' | 'refused';

/** A failed call to a Cloud Function. `message` is shown to the user. */
export class BackendError extends Error {
  constructor(
    readonly failure: BackendFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'BackendError';
  }
}
