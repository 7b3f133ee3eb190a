import * as z from 'zod';

export const DELETION_CONFIRMATION = 'DELETE';

export const accountDeletionFormSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .toUpperCase()
    .pipe(z.literal(DELETION_CONFIRMATION, `Enter the word ${DELETION_CONFIRMATION}`)),
});
