export * from './createInvoices';
export * from './creditMatches';
export * from './debts';
export * from './invoiceContent';
export * from './invoiceForms';
export * from './invoiceLines';
export * from './invoiceLists';
export * from './invoiceNumbers';
export * from './invoiceStatus';
export * from './missingDetails';
export {
  allocatePayment,
  getBalanceAfterPaymentPence,
  markInvoicePaid,
  movePayment,
  recordPayment,
  removePayments,
} from './payments';
export * from './readyToInvoice';
export * from './receivedPayments';
export * from './reissueInvoice';
export * from './updateInvoice';
export { voidInvoice } from './voidInvoice';
