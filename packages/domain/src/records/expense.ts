import * as z from 'zod';
import { dateField, descriptionField, externalIdField, ownedFields, penceField } from './fields';

export const EXPENSE_CATEGORIES = ['travel', 'indemnity', 'registration', 'equipment', 'training', 'other'] as const;
export const TRAVEL_TYPES = ['parking', 'fares', 'fuel', 'runningCosts'] as const;

/** A receipt's file name, relative to its owner's directory on the device and in the object store. */
export const receiptPathSchema = z.string().regex(/^[\w-]{1,64}\.jpg$/);

export const expenseSchema = z.strictObject({
  ...ownedFields,
  date: dateField,
  amountPence: penceField.min(1),
  category: z.enum(EXPENSE_CATEGORIES),
  /** Null for other categories, and for imported travel that the user has not classified. */
  travelType: z.enum(TRAVEL_TYPES).nullable(),
  description: descriptionField,
  receiptPath: receiptPathSchema.nullable(),
  source: z.enum(['manual', 'statement']),
  importHash: externalIdField.nullable(),
});

export type Expense = z.infer<typeof expenseSchema>;
export type ExpenseCategory = Expense['category'];
export type TravelType = (typeof TRAVEL_TYPES)[number];
