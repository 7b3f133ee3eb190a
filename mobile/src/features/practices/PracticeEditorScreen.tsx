import {
  createPracticeFormValues,
  DEFAULT_PAYMENT_TERMS_DAYS,
  practiceFormSchema,
  savePractice,
  type Practice,
} from '@locumfolio/domain';
import { useDiscardGuard, type ScreenProps } from '../../navigation';
import { useDispatch, useRecords } from '../../store';
import {
  Button,
  FormTextField,
  NotFoundPage,
  Page,
  RowGroup,
  SectionHeader,
  SwitchRow,
  Text,
  useFeedback,
  useFormField,
  useLastDefined,
  useRecordForm,
} from '../../ui';

const AMOUNT_FIELD_PROPS = { layout: 'row', prefix: '£', inputMode: 'decimal' } as const;
// Autofill would offer the user's own details, which are never right for a practice.
const NAME_FIELD_PROPS = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false } as const;
const CODE_FIELD_PROPS = { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false } as const;

function PracticeForm({ practice, newPracticeId }: { practice?: Practice; newPracticeId?: string }) {
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const isPensionEnabled = useRecords(data => data.profile.pensionEnabled);
  const form = useRecordForm(practiceFormSchema, createPracticeFormValues(practice));
  const pensionable = useFormField(form, 'pensionable');
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const handleSave = form.handleSubmit(async details => {
    const result = await dispatch(savePractice, { ...details, practiceId: practice?.id ?? newPracticeId }, form);
    if (!result.ok) return;
    showToast({ message: 'Practice saved' });
    leaveScreen();
  });

  return (
    <Page
      title={practice ? 'Edit practice' : 'New practice'}
      leading="close"
      footer={<Button label="Save practice" onPress={handleSave} />}
    >
      <FormTextField form={form} name="name" label="Name" nextName="address" {...NAME_FIELD_PROPS} />
      <FormTextField
        form={form}
        name="address"
        label="Address"
        hint="For invoices and directions. Include the postcode."
        multiline
        {...NAME_FIELD_PROPS}
      />
      <FormTextField
        form={form}
        name="contactEmail"
        label="Contact e-mail"
        hint="Where you send invoices."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        nextName="hourlyRatePence"
      />

      <SectionHeader title="Rates and travel" />
      <RowGroup>
        <FormTextField
          form={form}
          name="hourlyRatePence"
          label="Hourly rate"
          nextName="sessionRatePence"
          {...AMOUNT_FIELD_PROPS}
        />
        <FormTextField
          form={form}
          name="sessionRatePence"
          label="Session rate"
          nextName="oneWayMiles"
          {...AMOUNT_FIELD_PROPS}
        />
        <FormTextField
          form={form}
          name="oneWayMiles"
          label="One-way distance"
          layout="row"
          suffix="miles"
          inputMode="decimal"
        />
      </RowGroup>
      {practice && (
        <Text variant="caption" color="textSecondary">
          These apply to new shifts. Shifts that you’ve already saved keep their amounts.
        </Text>
      )}

      <SectionHeader title="Invoicing" />
      <RowGroup>
        <FormTextField
          form={form}
          name="paymentTermsDays"
          label="Payment terms"
          layout="row"
          placeholder={String(DEFAULT_PAYMENT_TERMS_DAYS)}
          suffix="days"
          inputMode="numeric"
        />
      </RowGroup>
      <FormTextField
        form={form}
        name="purchaseOrderReference"
        label="Purchase order reference"
        hint="Printed on invoices, if the practice asks for one."
        nextName="billingAddress"
        {...CODE_FIELD_PROPS}
      />
      <FormTextField
        form={form}
        name="billingAddress"
        label="Billing address"
        hint="Only if invoices go somewhere else."
        multiline
        {...NAME_FIELD_PROPS}
      />

      {isPensionEnabled && (
        <>
          <SectionHeader title="NHS pension" />
          <RowGroup>
            <SwitchRow label="Pension work here" hint="You can change this on each invoice" {...pensionable} />
            <FormTextField form={form} name="practiceCode" label="Practice code" layout="row" {...CODE_FIELD_PROPS} />
          </RowGroup>
        </>
      )}
    </Page>
  );
}

function SavedPractice({ practiceId }: { practiceId: string }) {
  const practice = useLastDefined(useRecords(data => data.practices.get(practiceId)));
  return practice ? <PracticeForm practice={practice} /> : <NotFoundPage recordName="Practice" />;
}

export function PracticeEditorScreen({ route: { params } }: ScreenProps<'PracticeEditor'>) {
  if (params?.practiceId) return <SavedPractice key={params.practiceId} practiceId={params.practiceId} />;
  return <PracticeForm newPracticeId={params?.newPracticeId} />;
}
