export * from './archiveEntries';
export * from './createSummaryHtml';
export * from './recordCsvs';
export * from './writeArchive';
