import {
  allocatePayment,
  findNextInvoiceToPay,
  formatPence,
  formatPenceAsDecimal,
  getBalanceAfterPaymentPence,
  getInvoiceBalancePence,
  getInvoicePracticeName,
  listUnpaidInvoices,
  parsePence,
  paymentFormSchema,
  recordPayment,
  sumInvoiceBalancesPence,
  type Invoice,
} from '@locumfolio/domain';
import { uniqBy, upperFirst, xor } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useDiscardGuard, type ScreenProps } from '../../navigation';
import { useDispatch, useRecords, useToday } from '../../store';
import {
  Button,
  CheckboxRow,
  DateRow,
  EmptyState,
  FieldError,
  FormTextField,
  Page,
  RowGroup,
  SectionHeader,
  SelectRow,
  Text,
  useFormField,
  useSchemaForm,
} from '../../ui';
import { describeInvoiceState } from './invoiceText';
import { useAnnouncePayment } from './useAnnouncePayment';

function getIds(invoices: readonly Invoice[]): string[] {
  return invoices.map(invoice => invoice.id);
}

function formatBalanceInput(invoices: readonly Invoice[]): string {
  return invoices.length === 0 ? '' : formatPenceAsDecimal(sumInvoiceBalancesPence(invoices));
}

function describeAllocation(invoice: Invoice, amountPence: number): string {
  const remainingPence = getBalanceAfterPaymentPence({ invoice, amountPence });
  return remainingPence === 0 ? 'Pays it in full' : `Leaves ${formatPence(remainingPence)} to pay`;
}

export function RecordPaymentScreen({ route }: ScreenProps<'RecordPayment'>) {
  const dispatch = useDispatch();
  const announcePayment = useAnnouncePayment();
  const today = useToday();
  const practices = useRecords(data => data.practices);
  const unpaidInvoices = useRecords(data => listUnpaidInvoices(data.invoices));
  const listPracticeInvoices = (id?: string) => unpaidInvoices.filter(invoice => invoice.practiceId === id);

  const [initialInvoices] = useState(() => {
    const requestedInvoice = unpaidInvoices.find(invoice => invoice.id === route.params?.invoiceId);
    const nextInvoice =
      findNextInvoiceToPay(listPracticeInvoices(route.params?.practiceId)) ?? findNextInvoiceToPay(unpaidInvoices);
    return [requestedInvoice ?? nextInvoice ?? []].flat();
  });
  const [practiceId, setPracticeId] = useState(initialInvoices[0]?.practiceId);
  const form = useSchemaForm(paymentFormSchema, {
    invoiceIds: getIds(initialInvoices),
    amountPence: formatBalanceInput(initialInvoices),
    date: today,
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const invoiceIdsField = useFormField(form, 'invoiceIds');
  const dateField = useFormField(form, 'date');
  const amountText = form.watch('amountPence');

  const practiceInvoices = listPracticeInvoices(practiceId);
  const selectedInvoices = practiceInvoices.filter(invoice => invoiceIdsField.value.includes(invoice.id));
  const allocations = allocatePayment(selectedInvoices, parsePence(amountText) ?? 0);

  /** The amount follows the selection until the user types one of their own. */
  function selectInvoices(invoiceIds: string[]) {
    const invoices = unpaidInvoices.filter(invoice => invoiceIds.includes(invoice.id));
    invoiceIdsField.onChange(getIds(invoices));
    if (amountText === formatBalanceInput(selectedInvoices)) form.setValue('amountPence', formatBalanceInput(invoices));
    form.clearErrors('amountPence');
  }

  function selectPractice(id?: string) {
    setPracticeId(id);
    const nextInvoice = findNextInvoiceToPay(listPracticeInvoices(id));
    selectInvoices(nextInvoice ? [nextInvoice.id] : []);
  }

  const handleSave = form.handleSubmit(async values => {
    const result = await dispatch(recordPayment, { ...values, invoiceIds: getIds(selectedInvoices) }, form);
    if (!result.ok) return;
    announcePayment(`${formatPence(values.amountPence)} recorded`, result.value);
    leaveScreen();
  });

  if (initialInvoices.length === 0) {
    return (
      <Page title="Record a payment" leading="close">
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="No unpaid invoices"
          message="A payment is recorded against an invoice, so create one first."
        />
      </Page>
    );
  }

  const practiceOptions = uniqBy(unpaidInvoices, invoice => invoice.practiceId).map(invoice => ({
    value: invoice.practiceId,
    label: getInvoicePracticeName(practices, invoice),
  }));
  return (
    <Page title="Record a payment" leading="close" footer={<Button label="Save payment" onPress={handleSave} />}>
      <RowGroup>
        <SelectRow label="From" options={practiceOptions} value={practiceId} onChange={selectPractice} />
        <FormTextField form={form} name="amountPence" label="Amount" layout="row" prefix="£" inputMode="decimal" />
        <DateRow label="Date received" {...dateField} />
      </RowGroup>
      <SectionHeader title="What it pays" />
      <RowGroup>
        {practiceInvoices.map(invoice => {
          const isChecked = selectedInvoices.includes(invoice);
          const state = upperFirst(describeInvoiceState(invoice, today));
          const amountPence = allocations.find(allocation => allocation.invoice === invoice)?.amountPence ?? 0;
          return (
            <CheckboxRow
              key={invoice.id}
              title={invoice.number}
              subtitle={isChecked ? `${state}\n${describeAllocation(invoice, amountPence)}` : state}
              value={formatPence(getInvoiceBalancePence(invoice))}
              isChecked={isChecked}
              onChange={() => selectInvoices(xor(invoiceIdsField.value, [invoice.id]))}
            />
          );
        })}
      </RowGroup>
      <FieldError message={invoiceIdsField.error} />
      {selectedInvoices.length > 1 && (
        <Text variant="caption" color="textSecondary">
          The payment goes to the invoice due soonest first.
        </Text>
      )}
    </Page>
  );
}
