export * from './calendarEvent';
