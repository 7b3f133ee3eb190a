import { StyleSheet } from 'react-native';
import { Button, PdfPreview, Row, Text } from '../../../ui';
import { InvoiceBreakdown } from '../InvoiceBreakdown';
import { DueDateSheet } from './DueDateSheet';
import { InvoiceNotices } from './InvoiceNotices';
import { InvoicePayments } from './InvoicePayments';
import { InvoiceTimeline } from './InvoiceTimeline';
import { MarkPaidSheet } from './MarkPaidSheet';
import type { InvoiceCommandProps } from './useInvoiceCommands';

/** The part of the detail that the phone's page and the wide layout's pane share. */
export function InvoiceBody({ invoice, commands }: InvoiceCommandProps) {
  const { activeSheet, setActiveSheet } = commands;
  const closeSheet = () => setActiveSheet(null);
  return (
    <>
      {invoice.status !== 'void' && <InvoiceTimeline invoice={invoice} />}
      {invoice.status === 'draft' && (
        <Row>
          <Button label="Mark sent" variant="neutral" size="small" onPress={commands.markSent} style={styles.button} />
          <Button
            label="Mark paid"
            variant="neutral"
            size="small"
            onPress={() => setActiveSheet('markPaid')}
            style={styles.button}
          />
        </Row>
      )}
      <InvoiceNotices invoice={invoice} commands={commands} />
      <InvoicePayments invoice={invoice} />
      <PdfPreview {...commands.pdf} label={`Invoice ${invoice.number}`} />
      {commands.hasFormA && (
        <Text variant="caption" color="textSecondary" align="center">
          Your pension Form A worksheet goes with this invoice as a second PDF.
        </Text>
      )}
      <InvoiceBreakdown invoice={invoice} />
      {activeSheet === 'markPaid' && (
        <MarkPaidSheet invoice={invoice} onClose={closeSheet} onPartPayment={commands.openPaymentForm} />
      )}
      {activeSheet === 'dueDate' && <DueDateSheet invoice={invoice} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
