export * from './statements';
export * from './calendars';
export * from './csv';
export * from './documents';
export * from './exports';
export * from './invoices';
export * from './pension';
export * from './diary';
