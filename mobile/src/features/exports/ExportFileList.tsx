import {
  formatCount,
  listExportExpenses,
  listExportInvoices,
  listExportShifts,
  type DateRange,
} from '@locumfolio/domain';
import { createExpensesCsv, createInvoicesCsv, createShiftsCsv, createSummaryHtml } from '@locumfolio/formats';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileChart from 'lucide-react-native/icons/file-chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt-pound-sterling';
import { useAccountData, useToday } from '../../store';
import { RowGroup } from '../../ui';
import { createExportFileName } from './createExportFileName';
import { ExportFileRow } from './ExportFileRow';
import { useShareFile } from './useShareFile';

export function ExportFileList({ range }: { range: DateRange }) {
  const { shareCsv, sharePdf } = useShareFile();
  const data = useAccountData();
  const today = useToday();

  return (
    <RowGroup>
      <ExportFileRow
        icon={FileChart}
        title="Summary PDF"
        subtitle="By month, practice and category"
        onExport={() => sharePdf(createExportFileName('Summary', range, 'pdf'), createSummaryHtml(data, range, today))}
      />
      <ExportFileRow
        icon={CalendarDays}
        title="Shifts CSV"
        subtitle={formatCount(listExportShifts(data, range).length, 'shift')}
        onExport={() => shareCsv(createExportFileName('Shifts', range, 'csv'), createShiftsCsv(data, range))}
      />
      <ExportFileRow
        icon={Receipt}
        title="Expenses CSV"
        subtitle={formatCount(listExportExpenses(data, range).length, 'expense')}
        onExport={() => shareCsv(createExportFileName('Expenses', range, 'csv'), createExpensesCsv(data, range))}
      />
      <ExportFileRow
        icon={FileText}
        title="Invoices CSV"
        subtitle={`${formatCount(listExportInvoices(data, range).length, 'invoice')} issued or paid`}
        onExport={() => shareCsv(createExportFileName('Invoices', range, 'csv'), createInvoicesCsv(data, range, today))}
      />
    </RowGroup>
  );
}
