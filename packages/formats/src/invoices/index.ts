export * from './createInvoiceHtml';
export * from './invoiceMessages';
