import {
  createExpenseFormValues,
  deleteExpenses,
  expenseFormSchema,
  formatMonth,
  getMonth,
  restoreExpenses,
  saveExpense,
  type Expense,
} from '@locumfolio/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { v4 as createId } from 'uuid';
import { useDiscardGuard, type ScreenProps } from '../../navigation';
import { useServices } from '../../services/ServicesContext';
import { useAccount, useDispatch, useRecords, useToday } from '../../store';
import {
  Button,
  DateRow,
  FormTextField,
  IconButton,
  NotFoundPage,
  Notice,
  Page,
  RowGroup,
  useFeedback,
  useFormField,
  useLastDefined,
  useRecordForm,
} from '../../ui';
import { CategoryFields } from './CategoryFields';
import { ReceiptField } from './ReceiptField';
import { storeReceipt } from './receiptStore';

export function ExpenseEditorScreen({ route }: ScreenProps<'ExpenseEditor'>) {
  const expenseId = route.params?.expenseId;
  return <ExpenseLookup key={expenseId} expenseId={expenseId} />;
}

function ExpenseLookup({ expenseId }: { expenseId: string | undefined }) {
  const expense = useLastDefined(useRecords(data => data.expenses.get(expenseId ?? '')));
  return expenseId && !expense ? <NotFoundPage recordName="Expense" /> : <ExpenseForm expense={expense} />;
}

function ExpenseForm({ expense }: { expense: Expense | undefined }) {
  const services = useServices();
  const account = useAccount();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const [openedDate] = useState(useToday());
  const form = useRecordForm(expenseFormSchema, createExpenseFormValues(expense, openedDate));
  const dateField = useFormField(form, 'date');
  const receiptField = useFormField(form, 'receiptPath');
  const [unsavedReceiptBytes, setUnsavedReceiptBytes] = useState<Uint8Array | null>(null);
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  function handleReceiptChange(jpegBytes: Uint8Array | null) {
    setUnsavedReceiptBytes(jpegBytes);
    // Each image gets a new path, so no device shows its cached copy of the one replaced.
    receiptField.onChange(jpegBytes && `${createId()}.jpg`);
  }

  const handleSave = form.handleSubmit(async fields => {
    try {
      if (fields.receiptPath && unsavedReceiptBytes) {
        await storeReceipt(services, account, fields.receiptPath, unsavedReceiptBytes);
      }
    } catch {
      return showToast({ tone: 'danger', message: 'Couldn’t store the receipt. Free some space and try again.' });
    }
    const result = await dispatch(saveExpense, { ...fields, expenseId: expense?.id }, form);
    if (!result.ok) return;
    showToast({ tone: 'success', message: `Expense saved in ${formatMonth(getMonth(fields.date))}` });
    leaveScreen();
  });

  async function handleDelete(expenseId: string) {
    const result = await dispatch(deleteExpenses, { expenseIds: [expenseId] });
    if (!result.ok) return;
    showToast({
      message: 'Expense deleted',
      action: { label: 'Undo', onPress: () => dispatch(restoreExpenses, result.value) },
    });
    leaveScreen();
  }

  return (
    <Page
      title={expense ? 'Edit expense' : 'New expense'}
      leading="close"
      action={expense && <IconButton icon={Trash} label="Delete expense" onPress={() => handleDelete(expense.id)} />}
      footer={<Button label="Save expense" onPress={handleSave} />}
    >
      {expense?.source === 'statement' && <Notice message="Imported from a bank statement." />}
      <RowGroup>
        <DateRow label="Date" {...dateField} />
        <FormTextField
          form={form}
          name="amount"
          nextName="description"
          label="Amount"
          layout="row"
          prefix="£"
          placeholder="0.00"
          inputMode="decimal"
        />
      </RowGroup>
      <FormTextField form={form} name="description" label="Description" placeholder="Who you paid, or what for" />
      <CategoryFields form={form} />
      <ReceiptField
        receiptPath={receiptField.value}
        unsavedBytes={unsavedReceiptBytes}
        onChange={handleReceiptChange}
      />
    </Page>
  );
}
