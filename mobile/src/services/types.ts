import type { CalendarEvent, DateRange, Entitlement } from '@locumfolio/domain';
import type { Clock, LocalStore, RemoteStore } from '@locumfolio/sync';

export type Unsubscribe = () => void;

export interface Session {
  userId: string;
  email: string;
}

/** Methods reject with `BackendError`. */
export interface AuthService {
  /** Calls `listener` once the saved session has been read, and again on each change. */
  onSessionChange(listener: (session: Session | null) => void): Unsubscribe;
  requestSignInCode(email: string): Promise<void>;
  verifySignInCode(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Needs no session. */
  isAccountDeleted(userId: string): Promise<boolean>;
}

export type PurchaseOutcome = Entitlement | 'cancelled' | 'failed';

export interface Billing {
  /** False while no store is connected, in which case `purchase` resolves with `failed`. */
  readonly isPurchaseAvailable: boolean;
  getEntitlement(): Promise<PurchaseOutcome>;
  purchase(planId: string): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  onChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
}

/** `blocked` can be lifted only in the system's settings; `denied` can be requested again. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CalendarService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listEvents(range: DateRange): Promise<CalendarEvent[]>;
}

export interface ScheduledNotification {
  id: string;
  /** Epoch milliseconds. */
  timestamp: number;
  title: string;
  body: string;
  /** The in-app path that a tap opens, such as `/invoice/ID`. */
  path: string;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Makes the pending notifications equal to `notifications`. */
  replaceSchedule(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Resolves with the path of the notification whose tap launched the app, if any. */
  getLaunchPath(): Promise<string | null>;
  onOpen(listener: (path: string) => void): Unsubscribe;
}

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** `size` is known before `readBytes` is called, so an oversized file can be refused unread. */
export interface PickedFile {
  name: string;
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pickFile(kind: 'statement' | 'calendar'): Promise<PickedFile | null>;
}

export type ShareOutcome = 'shared' | 'cancelled';

export interface EmailDraft {
  to: string | null;
  subject: string;
  body: string;
  attachments: readonly FileContent[];
}

/** A file written in chunks, so that a large archive is never held in memory whole. */
export interface FileWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  shareFile(): Promise<ShareOutcome>;
}

export interface SharingService {
  /** Opens the share sheet on the phone, and downloads the files in the browser. */
  shareFiles(files: readonly FileContent[]): Promise<ShareOutcome>;
  /** Resolves with `attachmentsDownloaded` when the draft could not carry the attachments, so the user must add them. */
  composeEmail(draft: EmailDraft): Promise<ShareOutcome | 'attachmentsDownloaded'>;
  createFileWriter(name: string, mimeType: string): Promise<FileWriter>;
  /** Deletes the temporary files that sharing created. */
  clearCache(): Promise<void>;
}

/** `jpegBytes` is upright, at most 1600 px on its longest side, and has no location metadata. */
export type ImagePickResult = { status: 'picked'; jpegBytes: Uint8Array } | { status: 'cancelled' | 'denied' };

export interface ImagePicker {
  /** False where there is no camera, or its permission was denied. */
  isCameraAvailable(): Promise<boolean>;
  pickImage(source: 'camera' | 'library'): Promise<ImagePickResult>;
  /** Converts an image file that was dropped on the page. Null on the phone. */
  convertDroppedImage: ((image: Blob) => Promise<Uint8Array>) | null;
}

/** Receipt images on this device, per account. `receiptPath` is the expense's field of that name. */
export interface ReceiptFiles {
  writeReceipt(userId: string, receiptPath: string, jpegBytes: Uint8Array): Promise<void>;
  readReceipt(userId: string, receiptPath: string): Promise<Uint8Array | null>;
  deleteReceipts(userId: string): Promise<void>;
}

/** Receipt images on the server, for the signed-in user. Methods reject with `BackendError`. */
export interface ReceiptApi {
  uploadReceipt(receiptPath: string, jpegBytes: Uint8Array): Promise<void>;
  /** Resolves with null when the server has no such file. */
  downloadReceipt(receiptPath: string): Promise<Uint8Array | null>;
}

export interface PdfService {
  /** Renders `html` to A4 pages without using the network. */
  createPdf(html: string): Promise<Uint8Array>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and again on each change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppUpdates {
  onUpdateReady(listener: (applyUpdate: () => void) => void): Unsubscribe;
}

/** Everything outside the app's own code. Each entry point builds one and passes it to `<App>`. */
export interface Services {
  auth: AuthService;
  openLocalStore(userId: string): Promise<LocalStore>;
  /** Lists the accounts that have a local store on this device. */
  listLocalUserIds(): Promise<string[]>;
  createRemoteStore(userId: string): RemoteStore;
  receiptApi: ReceiptApi;
  receiptFiles: ReceiptFiles;
  billing: Billing;
  /** Null in the browser, which has no device calendar. */
  calendar: CalendarService | null;
  /** Null in the browser, which cannot schedule notifications. */
  notifications: NotificationService | null;
  /** Null on the phone, where the app stores deliver updates. */
  appUpdates: AppUpdates | null;
  filePicker: FilePicker;
  imagePicker: ImagePicker;
  sharing: SharingService;
  pdf: PdfService;
  connectivity: Connectivity;
  clock: Clock;
  playHaptic(kind: 'selection' | 'success' | 'error'): void;
  hideSplashScreen(): void;
}
