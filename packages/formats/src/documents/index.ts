export * from './createDocumentHtml';
export * from './createFileName';
export type * from './documentTypes';
export { PAGE_MARGIN_POINTS } from './tableRows';
