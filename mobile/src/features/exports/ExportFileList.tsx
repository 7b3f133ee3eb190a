import {
  formatCount,
  listExportExpenses,
  listExportInvoices,
  listExportShifts,
  type DateRange,
} from '@locumfolio/domain';
import {
  createExpensesCsv,
  createInvoicesCsv,
  createShiftsCsv,
  createSummaryHtml,
  CSV_MIME_TYPE,
} from '@locumfolio/formats';
import { strToU8 } from 'fflate';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileChart from 'lucide-react-native/icons/file-chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt-pound-sterling';
import { useServices } from '../../services/ServicesContext';
import type { FileContent } from '../../services/types';
import { useAccountData, useToday } from '../../store';
import { RowGroup } from '../../ui';
import { createExportFileName } from './createExportFileName';
import { ExportFileRow } from './ExportFileRow';

export function ExportFileList({ range }: { range: DateRange }) {
  const { pdf } = useServices();
  const data = useAccountData();
  const today = useToday();

  function createCsvFile(title: string, csv: string): FileContent {
    return { name: createExportFileName(title, range, 'csv'), mimeType: CSV_MIME_TYPE, bytes: strToU8(csv) };
  }

  async function createSummaryFile(): Promise<FileContent> {
    const bytes = await pdf.createPdf(createSummaryHtml(data, range, today));
    return { name: createExportFileName('Summary', range, 'pdf'), mimeType: 'application/pdf', bytes };
  }

  return (
    <RowGroup>
      <ExportFileRow
        icon={FileChart}
        title="Summary PDF"
        subtitle="By month, practice and category"
        createFile={createSummaryFile}
      />
      <ExportFileRow
        icon={CalendarDays}
        title="Shifts CSV"
        subtitle={formatCount(listExportShifts(data, range).length, 'shift')}
        createFile={() => createCsvFile('Shifts', createShiftsCsv(data, range))}
      />
      <ExportFileRow
        icon={Receipt}
        title="Expenses CSV"
        subtitle={formatCount(listExportExpenses(data, range).length, 'expense')}
        createFile={() => createCsvFile('Expenses', createExpensesCsv(data, range))}
      />
      <ExportFileRow
        icon={FileText}
        title="Invoices CSV"
        subtitle={`${formatCount(listExportInvoices(data, range).length, 'invoice')} issued or paid`}
        createFile={() => createCsvFile('Invoices', createInvoicesCsv(data, range, today))}
      />
    </RowGroup>
  );
}
