/** A calendar file that cannot be imported. `message` names the cause in the user's words. */
export class CalendarFileError extends Error {
  override name = 'CalendarFileError';
}
