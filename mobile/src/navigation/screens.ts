import type { ComponentType } from 'react';
import { PaywallScreen } from '../features/billing/PaywallScreen';
import { ExpenseEditorScreen } from '../features/expenses/ExpenseEditorScreen';
import { ChaseInvoiceScreen } from '../features/invoices/ChaseInvoiceScreen';
import { DebtsScreen } from '../features/invoices/DebtsScreen';
import { InvoiceAllScreen } from '../features/invoices/InvoiceAllScreen';
import { InvoiceDetailScreen } from '../features/invoices/InvoiceDetailScreen';
import { NewInvoiceScreen } from '../features/invoices/NewInvoiceScreen';
import { RecordPaymentScreen } from '../features/invoices/RecordPaymentScreen';
import { NotificationSettingsScreen } from '../features/notifications/NotificationSettingsScreen';
import { PracticeDetailScreen } from '../features/practices/PracticeDetailScreen';
import { PracticeEditorScreen } from '../features/practices/PracticeEditorScreen';
import { BankDetailsScreen } from '../features/settings/BankDetailsScreen';
import { InvoiceSettingsScreen } from '../features/settings/InvoiceSettingsScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { ProfileEditorScreen } from '../features/settings/ProfileEditorScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { DraftShiftsScreen } from '../features/shifts/DraftShiftsScreen';
import { ShiftEditorScreen } from '../features/shifts/ShiftEditorScreen';
import { SyncScreen } from '../features/sync/SyncScreen';
import { createLazyScreen } from './createLazyScreen';
import type { RootParams, ScreenProps } from './routes';

export type StackScreenName = Exclude<keyof RootParams, 'SignIn' | 'ProfileSetup' | 'Tabs'>;

interface StackScreen<Name extends StackScreenName> {
  /** The URL path on the web, and the deep link after `locumfolio://` on phones. */
  path: string;
  component: ComponentType<ScreenProps<Name>>;
  /** Forms slide up from the bottom. */
  isForm?: boolean;
}

/** Every screen that opens above the tabs. */
export const STACK_SCREENS: { [Name in StackScreenName]: StackScreen<Name> } = {
  ShiftEditor: { path: 'shift/:shiftId?', component: ShiftEditorScreen, isForm: true },
  DraftShifts: { path: 'drafts', component: DraftShiftsScreen },
  CalendarImport: {
    path: 'import-calendar',
    component: createLazyScreen(
      async () => (await import('../features/calendar/CalendarImportScreen')).CalendarImportScreen,
    ),
    isForm: true,
  },
  PracticeDetail: { path: 'practice/:practiceId', component: PracticeDetailScreen },
  PracticeEditor: { path: 'edit-practice/:practiceId?', component: PracticeEditorScreen, isForm: true },
  InvoiceDetail: { path: 'invoice/:invoiceId', component: InvoiceDetailScreen },
  NewInvoice: { path: 'new-invoice', component: NewInvoiceScreen, isForm: true },
  InvoiceAll: { path: 'invoice-all', component: InvoiceAllScreen, isForm: true },
  ReissueInvoice: {
    path: 'reissue/:invoiceId',
    component: createLazyScreen(
      async () => (await import('../features/invoices/ReissueInvoiceScreen')).ReissueInvoiceScreen,
    ),
    isForm: true,
  },
  RecordPayment: { path: 'record-payment', component: RecordPaymentScreen, isForm: true },
  Debts: { path: 'debts', component: DebtsScreen },
  ChaseInvoice: { path: 'chase/:invoiceId', component: ChaseInvoiceScreen, isForm: true },
  ExpenseEditor: { path: 'expense/:expenseId?', component: ExpenseEditorScreen, isForm: true },
  StatementImport: {
    path: 'import-statement',
    component: createLazyScreen(
      async () => (await import('../features/statements/StatementImportScreen')).StatementImportScreen,
    ),
    isForm: true,
  },
  Exports: {
    path: 'exports',
    component: createLazyScreen(async () => (await import('../features/exports/ExportsScreen')).ExportsScreen),
  },
  Pension: {
    path: 'pension',
    component: createLazyScreen(async () => (await import('../features/pension/PensionScreen')).PensionScreen),
  },
  FormB: {
    path: 'form-b/:month',
    component: createLazyScreen(async () => (await import('../features/pension/FormBScreen')).FormBScreen),
  },
  Tax: {
    path: 'tax/:taxYear?',
    component: createLazyScreen(async () => (await import('../features/tax/TaxScreen')).TaxScreen),
  },
  Settings: { path: 'settings', component: SettingsScreen },
  ProfileEditor: { path: 'settings/profile', component: ProfileEditorScreen, isForm: true },
  BankDetails: { path: 'settings/bank', component: BankDetailsScreen, isForm: true },
  InvoiceSettings: { path: 'settings/invoicing', component: InvoiceSettingsScreen, isForm: true },
  PensionSettings: {
    path: 'settings/pension',
    component: createLazyScreen(
      async () => (await import('../features/pension/PensionSettingsScreen')).PensionSettingsScreen,
    ),
    isForm: true,
  },
  NotificationSettings: { path: 'settings/notifications', component: NotificationSettingsScreen },
  Sync: { path: 'settings/sync', component: SyncScreen },
  DeleteAccount: {
    path: 'settings/delete-account',
    component: createLazyScreen(async () => (await import('../features/auth/DeleteAccountScreen')).DeleteAccountScreen),
    isForm: true,
  },
  Paywall: { path: 'pro', component: PaywallScreen, isForm: true },
  Privacy: { path: 'privacy', component: PrivacyScreen },
};
