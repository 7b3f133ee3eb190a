import type { IsoDate, IsoMonth, PlanLimit, ShiftStatus } from '@locumfolio/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';

// Parameters appear in URLs, so each is a string that a screen must be ready not to recognise.

export type TabParams = {
  Home: undefined;
  Shifts: { view?: 'list' | 'calendar'; status?: ShiftStatus; practiceId?: string } | undefined;
  /** `practiceId` and `invoiceId` select the detail pane of the wide layout. */
  Practices: { practiceId?: string } | undefined;
  Invoices: { invoiceId?: string; filter?: string } | undefined;
  Finance: undefined;
};

export type RootParams = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  ShiftEditor: { shiftId?: string; duplicateOfId?: string; practiceId?: string; date?: IsoDate } | undefined;
  DraftShifts: undefined;
  CalendarImport: undefined;
  PracticeDetail: { practiceId: string };
  /** With `newPracticeId`, the new practice takes that id, so the calling form can select it once it exists. */
  PracticeEditor: { practiceId?: string; newPracticeId?: string } | undefined;

  InvoiceDetail: { invoiceId: string };
  NewInvoice: { practiceId?: string } | undefined;
  InvoiceAll: undefined;
  ReissueInvoice: { invoiceId: string };
  RecordPayment: { invoiceId?: string; practiceId?: string } | undefined;
  Debts: undefined;
  ChaseInvoice: { invoiceId: string };

  ExpenseEditor: { expenseId?: string } | undefined;
  StatementImport: undefined;
  Exports: { period?: 'allTime' } | undefined;
  Pension: undefined;
  FormB: { month: IsoMonth };
  Tax: { taxYear?: string } | undefined;

  Settings: undefined;
  ProfileEditor: undefined;
  BankDetails: undefined;
  InvoiceSettings: undefined;
  PensionSettings: undefined;
  NotificationSettings: undefined;
  Sync: undefined;
  DeleteAccount: undefined;
  Paywall: { limit?: PlanLimit } | undefined;
};

type AllParams = RootParams & TabParams;

export interface ScreenProps<Name extends keyof AllParams> {
  route: undefined extends AllParams[Name] ? { params?: AllParams[Name] } : { params: AllParams[Name] };
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this global interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootParams {}
  }
}
