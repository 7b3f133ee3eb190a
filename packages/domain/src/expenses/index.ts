export * from './categories';
export * from './expenseActions';
export * from './expenseForm';
export * from './expenseList';
export * from './importHash';
export * from './merchants';
export * from './statementImport';
