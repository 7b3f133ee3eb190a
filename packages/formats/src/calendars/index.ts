export * from './CalendarFileError';
export * from './parseCalendar';
