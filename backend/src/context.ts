import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMessage(message: MailMessage): Promise<void>;
}

/** Files addressed by a directory and a name within it. */
export interface ObjectStore {
  writeObject(directory: string, name: string, bytes: Buffer): Promise<void>;
  /** Resolves with null when there is no such file. */
  readObject(directory: string, name: string): Promise<Buffer | null>;
  /** Succeeds when there is no such file. */
  deleteObject(directory: string, name: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
  listNames(directory: string): Promise<string[]>;
}

/** Maximum numbers of sign-in calls per hour. */
export interface RateLimits {
  codeRequestsPerAddress: number;
  codeRequestsPerIp: number;
  verificationsPerIp: number;
}

/** Everything outside the handlers' own code. */
export interface BackendContext {
  auth: Auth;
  firestore: Firestore;
  mailer: Mailer;
  objectStore: ObjectStore;
  rateLimits: RateLimits;
  /** Returns the HMAC key. A function, because a deployed secret is readable only during an invocation. */
  getSignInSecret: () => string;
  /** Returns epoch milliseconds. */
  getNow: () => number;
}
