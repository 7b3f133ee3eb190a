import {
  formatDate,
  getInvoicePracticeName,
  recordInvoiceChase,
  reminderFormSchema,
  type Invoice,
} from '@locumfolio/domain';
import { createReminderMessage } from '@locumfolio/formats';
import BellOff from 'lucide-react-native/icons/bell-off';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet } from 'react-native';
import { useAppNavigation, useDiscardGuard, useRecordNavigation, type ScreenProps } from '../../navigation';
import { useDispatch, useRecords, useToday } from '../../store';
import {
  Button,
  EmptyState,
  FieldRow,
  FormTextField,
  ListRow,
  NotFoundPage,
  Page,
  RowGroup,
  Text,
  useFeedback,
  useSchemaForm,
} from '../../ui';
import { useInvoiceSharing } from './useInvoiceSharing';

const UNCHASEABLE_REASONS = { draft: 'hasn’t been sent yet', paid: 'has been paid', void: 'is void' };

function ReminderForm({ invoice }: { invoice: Invoice }) {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { showToast, requestConfirmation } = useFeedback();
  const { recipient, attachmentMessage, emailInvoice } = useInvoiceSharing(invoice);
  const practiceName = useRecords(data => getInvoicePracticeName(data.practices, invoice));
  const form = useSchemaForm(reminderFormSchema, createReminderMessage(invoice, useToday()));
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function recordChase() {
    const result = await dispatch(recordInvoiceChase, { invoiceId: invoice.id });
    if (!result.ok) return;
    showToast({ message: `${invoice.number} marked as chased today` });
    leaveScreen();
  }

  /** A toast would time out while the mail app is in front. */
  function confirmAttachment(): Promise<boolean> {
    return requestConfirmation({
      title: `Mark ${invoice.number} as chased?`,
      message: attachmentMessage,
      confirmLabel: 'Mark chased',
      cancelLabel: 'Not yet',
    });
  }

  const handleSend = form.handleSubmit(async message => {
    const outcome = await emailInvoice(message);
    if (outcome === 'cancelled') return;
    if (outcome === 'attachmentsDownloaded' && !(await confirmAttachment())) return;
    await recordChase();
  });

  return (
    <Page
      title={`Chase ${invoice.number}`}
      leading="close"
      footer={<Button label="Send reminder" icon={Send} onPress={handleSend} />}
    >
      <RowGroup>
        <ListRow
          title={`To ${practiceName}`}
          subtitle={recipient ?? 'Add its e-mail address'}
          onPress={() => navigation.navigate('PracticeEditor', { practiceId: invoice.practiceId })}
        />
        <FieldRow label="Last chased">
          <Text variant="bodyStrong">{invoice.lastChasedDate ? formatDate(invoice.lastChasedDate) : 'Never'}</Text>
        </FieldRow>
      </RowGroup>
      <FormTextField form={form} name="subject" label="Subject" nextName="body" />
      <FormTextField
        form={form}
        name="body"
        label="Message"
        hint="It opens in your own mail app."
        multiline
        style={styles.message}
      />
      <Button label="I chased it another way" variant="text" onPress={recordChase} />
    </Page>
  );
}

export function ChaseInvoiceScreen({ route }: ScreenProps<'ChaseInvoice'>) {
  const { openInvoice } = useRecordNavigation();
  const invoice = useRecords(data => data.invoices.get(route.params.invoiceId));
  if (!invoice) return <NotFoundPage recordName="Invoice" />;
  if (invoice.status === 'sent') return <ReminderForm invoice={invoice} />;
  return (
    <Page title={`Chase ${invoice.number}`} leading="close">
      <EmptyState
        icon={BellOff}
        tone="neutral"
        title="Nothing to chase"
        message={`${invoice.number} ${UNCHASEABLE_REASONS[invoice.status]}.`}
      >
        <Button label="Open invoice" variant="secondary" onPress={() => openInvoice(invoice.id, { replace: true })} />
      </EmptyState>
    </Page>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 410 } });
