import * as z from 'zod';

export const FUNCTIONS_REGION = 'europe-west2';

/** The request and response of each callable Cloud Function. */
export interface BackendApi {
  requestSignInCode: { request: { email: string }; response: void };
  verifySignInCode: { request: { email: string; code: string }; response: { customToken: string } };
  deleteAccount: { request: null; response: void };
  getDeletionStatus: { request: { userId: string }; response: { isDeleted: boolean } };
  uploadReceipt: { request: { receiptPath: string; jpegBase64: string }; response: void };
  downloadReceipt: { request: { receiptPath: string }; response: { jpegBase64: string | null } };
}

/** The `details` of an error with which a function refuses a request, as opposed to failing. */
export const refusalSchema = z.object({ userMessage: z.string() });
export type Refusal = z.infer<typeof refusalSchema>;
