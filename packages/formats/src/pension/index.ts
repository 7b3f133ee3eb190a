export * from './createFormAHtml';
export * from './createFormBHtml';
export * from './createTaxCsv';
export * from './createTaxYearSummaryHtml';
