export * from './calendarEvent';
export * from './importCalendarEvents';
export {
  findImportRowProblem,
  listCalendarImportRows,
  type CalendarEventChoice,
  type CalendarImportRow,
} from './importRows';
