import * as z from 'zod';
import { dateInput, positivePenceInput } from '../core/inputFields';

export const paidDateFormSchema = z.object({ date: dateInput });

export const dueDateFormSchema = z.object({ dueDate: dateInput });

export const paymentFormSchema = z.object({
  invoiceIds: z.array(z.string()).min(1, 'Select at least one invoice'),
  amountPence: positivePenceInput,
  date: dateInput,
});

export const reminderFormSchema = z.object({
  subject: z.string().trim().min(1, 'Enter a subject').max(200, 'Use 200 characters or fewer'),
  body: z.string().trim().min(1, 'Write a message').max(2000, 'Use 2,000 characters or fewer'),
});
