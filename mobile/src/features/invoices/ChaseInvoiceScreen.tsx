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
  Notice,
  Page,
  RowGroup,
  Text,
  useFeedback,
  useLastDefined,
  useSchemaForm,
} from '../../ui';
import { useInvoiceSharing } from './useInvoiceSharing';

const UNCHASEABLE_REASONS = { draft: 'hasn’t been sent yet', paid: 'has been paid', void: 'is void' };

function describeUnchaseableInvoice({ number, status }: Invoice): string | null {
  return status === 'sent' ? null : `${number} ${UNCHASEABLE_REASONS[status]}.`;
}

function ReminderForm({ invoice }: { invoice: Invoice }) {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { showToast, requestConfirmation } = useFeedback();
  const { recipient, attachmentMessage, emailInvoice } = useInvoiceSharing(invoice);
  const practiceName = useRecords(data => getInvoicePracticeName(data.practices, invoice));
  const form = useSchemaForm(reminderFormSchema, createReminderMessage(invoice, useToday()));
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const unchaseableMessage = describeUnchaseableInvoice(invoice);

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
      footer={<Button label="Send reminder" icon={Send} disabled={unchaseableMessage !== null} onPress={handleSend} />}
    >
      {unchaseableMessage && <Notice tone="warning" title="Nothing to chase" message={unchaseableMessage} />}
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
      {!unchaseableMessage && <Button label="I chased it another way" variant="text" onPress={recordChase} />}
    </Page>
  );
}

function ChasePage({ invoice }: { invoice: Invoice }) {
  const { openInvoice } = useRecordNavigation();
  const unchaseableMessage = describeUnchaseableInvoice(invoice);
  const lastChaseableInvoice = useLastDefined(unchaseableMessage ? undefined : invoice);
  if (!unchaseableMessage || lastChaseableInvoice) return <ReminderForm invoice={invoice} />;
  return (
    <Page title={`Chase ${invoice.number}`} leading="close">
      <EmptyState icon={BellOff} tone="neutral" title="Nothing to chase" message={unchaseableMessage}>
        <Button label="Open invoice" variant="secondary" onPress={() => openInvoice(invoice.id, { replace: true })} />
      </EmptyState>
    </Page>
  );
}

export function ChaseInvoiceScreen({ route }: ScreenProps<'ChaseInvoice'>) {
  const invoice = useRecords(data => data.invoices.get(route.params.invoiceId));
  return invoice ? <ChasePage key={invoice.id} invoice={invoice} /> : <NotFoundPage recordName="Invoice" />;
}

const styles = StyleSheet.create({ message: { minHeight: 410 } });
