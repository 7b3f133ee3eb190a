import * as z from 'zod';
import { acceptChanges, createRecordFields, rejectAction, rejectInput, type Action } from '../actions/action';
import { formatMonth, type IsoDate, type IsoMonth } from '../core/dates';
import { createOptionalInput, createTextInput, dateInput, penceInput } from '../core/inputFields';
import { TEXT_LIMITS } from '../records/fields';
import { findFormB } from './formB';
import { getCurrentInvoiceId, indexSubmittedRows } from './pendingRows';

const NOT_SUBMITTED_MESSAGE = 'This Form B is not marked as submitted.';

export const formBDetailsSchema = z.object({
  additionalContributionsPence: createOptionalInput(penceInput).transform(amountPence => amountPence ?? 0),
  paymentReference: createTextInput(TEXT_LIMITS.reference).min(1, 'Enter the reference for your payment'),
});

export const formBPaymentSchema = z.object({ paidDate: dateInput });

type FormBDetails = z.output<typeof formBDetailsSchema>;

/** Stores the form as it stands, so that later changes to its invoices become adjustments on a later form. */
export const submitFormB: Action<FormBDetails & { month: IsoMonth }> = (data, input, context) => {
  const formB = findFormB(data, input.month);
  if (!formB) return rejectAction('There is nothing to submit for this month.');
  if (formB.status !== 'open') return rejectAction('This Form B is already marked as submitted.');
  return acceptChanges({
    pensionSubmissions: [
      {
        ...createRecordFields(data, context, formB.month),
        month: formB.month,
        rows: formB.rows,
        employeeRatePercent: formB.employeeRatePercent,
        employeeContributionPence: formB.employeeContributionPence,
        additionalContributionsPence: input.additionalContributionsPence,
        paymentReference: input.paymentReference,
        submittedDate: context.today,
        paidDate: null,
      },
    ],
  });
};

/** Undoes `submitFormB`. */
export const reopenFormB: Action<{ month: IsoMonth }> = (data, { month }) => {
  const submission = data.pensionSubmissions.get(month);
  if (!submission) return rejectAction(NOT_SUBMITTED_MESSAGE);

  const submittedRowsByInvoiceId = indexSubmittedRows(data);
  const laterRow = submission.rows
    .flatMap(row => submittedRowsByInvoiceId.get(getCurrentInvoiceId(data, row.invoiceId)) ?? [])
    .find(submittedRow => submittedRow.month > month);
  if (laterRow) {
    return rejectAction(`Your ${formatMonth(laterRow.month)} form adjusts this one. Reopen that form first.`);
  }
  return acceptChanges({ pensionSubmissions: [{ ...submission, deleted: true }] });
};

/** A `paidDate` of null marks the form as unpaid again. */
export const setFormBPaidDate: Action<{ month: IsoMonth; paidDate: IsoDate | null }> = (data, input, context) => {
  const submission = data.pensionSubmissions.get(input.month);
  if (!submission) return rejectAction(NOT_SUBMITTED_MESSAGE);
  if (input.paidDate && input.paidDate > context.today)
    return rejectInput('paidDate', 'Choose today or an earlier date');
  return acceptChanges({ pensionSubmissions: [{ ...submission, paidDate: input.paidDate }] });
};
