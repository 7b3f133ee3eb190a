import * as z from 'zod';
import { MAX_PENCE } from '../core/money';

/** Maximum text lengths. `backend/firestore.rules` enforces the same values. */
export const TEXT_LIMITS = {
  name: 120,
  address: 400,
  email: 254,
  reference: 40,
  invoicePrefix: 12,
  description: 200,
  notes: 2000,
  externalId: 600,
} as const;

export const idField = z.string().regex(/^[\w-]{1,128}$/);
export const penceField = z.int().min(0).max(MAX_PENCE);
export const signedPenceField = z.int().min(-MAX_PENCE).max(MAX_PENCE);
export const dateField = z.iso.date();
export const timeField = z.iso.time({ precision: -1 });
export const monthField = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const nameField = z.string().max(TEXT_LIMITS.name);
export const addressField = z.string().max(TEXT_LIMITS.address);
export const emailField = z.string().max(TEXT_LIMITS.email);
export const referenceField = z.string().max(TEXT_LIMITS.reference);
export const descriptionField = z.string().max(TEXT_LIMITS.description);
export const externalIdField = z.string().max(TEXT_LIMITS.externalId);
export const percentField = z.number().min(0).max(100);

/** Fields of every synced record. The sync engine stamps `updatedAt` and `revision`; actions never do. */
export const syncedFields = {
  id: idField,
  /** Epoch milliseconds. Decides conflicts. */
  updatedAt: z.int().min(0),
  /** The account revision at which the server stored this record; 0 before its first push. */
  revision: z.int().min(0),
  deleted: z.boolean(),
};

export const ownedFields = { ...syncedFields, userId: idField };
