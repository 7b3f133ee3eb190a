/** A file that cannot be read as a statement. `message` names the cause and is shown to the user. */
export class StatementError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'StatementError';
  }
}
