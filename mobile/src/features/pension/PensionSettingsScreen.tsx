import {
  listActivePractices,
  NATION_LABELS,
  PENSION_RATES,
  PENSION_TIER_PERCENTS,
  pensionSettingsSchema,
  savePensionSettings,
  usesLocumForms,
  type Nation,
} from '@locumfolio/domain';
import { useDiscardGuard } from '../../navigation';
import { useDispatch, useRecords } from '../../store';
import {
  Button,
  CheckboxRow,
  FormTextField,
  Notice,
  Page,
  RowGroup,
  SectionHeader,
  SelectRow,
  SwitchRow,
  Text,
  useFeedback,
  useFormField,
  useRecordForm,
} from '../../ui';
import { NATION_OPTIONS } from './nationOptions';

const TIER_OPTIONS = PENSION_TIER_PERCENTS.map(percent => ({ value: percent, label: `${percent}%` }));

function describeEmployerShare(nation: Nation): string {
  const { pensionablePercent, employerRatePercent } = PENSION_RATES;
  return usesLocumForms(nation)
    ? `${pensionablePercent}% of your fee is pensionable. New pensioned invoices add the employer’s ${employerRatePercent}% of that, which you pass on with Form B.`
    : `In ${NATION_LABELS[nation]} the health authority pays the employer share, so it isn’t added to invoices. Its forms and tiers aren’t covered here.`;
}

export function PensionSettingsScreen() {
  const { nation, pensionEnabled, pensionMembershipNumber, pensionTierPercent } = useRecords(data => data.profile);
  const practices = useRecords(data => listActivePractices(data.practices));
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const form = useRecordForm(pensionSettingsSchema, {
    nation,
    pensionEnabled,
    pensionMembershipNumber,
    pensionTierPercent,
    pensionableByPracticeId: {},
  });
  const enabledField = useFormField(form, 'pensionEnabled');
  const nationField = useFormField(form, 'nation');
  const tierField = useFormField(form, 'pensionTierPercent');
  const pensionableField = useFormField(form, 'pensionableByPracticeId');
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const handleSave = form.handleSubmit(async settings => {
    const result = await dispatch(savePensionSettings, settings, form);
    if (!result.ok) return;
    showToast({ message: 'Pension settings saved' });
    leaveScreen();
  });

  return (
    <Page title="Pension settings" leading="close" footer={<Button label="Save settings" onPress={handleSave} />}>
      <RowGroup>
        <SwitchRow label="NHS pension" hint="For GP locums in the NHS Pension Scheme" {...enabledField} />
        <SelectRow label="Nation" hint="Also sets your income tax rates" options={NATION_OPTIONS} {...nationField} />
        {enabledField.value && usesLocumForms(nationField.value) && (
          <SelectRow label="Your tier" hint="Most locum-only GPs pay 12.5%" options={TIER_OPTIONS} {...tierField} />
        )}
      </RowGroup>
      {(enabledField.value || form.formState.errors.pensionMembershipNumber) && (
        <FormTextField
          form={form}
          name="pensionMembershipNumber"
          label="Membership number"
          hint="8 digits. It goes on your forms and payment reference."
          inputMode="numeric"
          autoComplete="off"
        />
      )}
      <Notice
        message={
          enabledField.value
            ? describeEmployerShare(nationField.value)
            : 'While this is off, nothing about pensions is added to new invoices.'
        }
      />
      {enabledField.value && practices.length > 0 && (
        <>
          <SectionHeader title="Pensionable practices" />
          <RowGroup>
            {practices.map(practice => (
              <CheckboxRow
                key={practice.id}
                title={practice.name}
                subtitle={practice.practiceCode ? `Practice code ${practice.practiceCode}` : 'No practice code yet'}
                isChecked={pensionableField.value[practice.id] ?? practice.pensionable}
                onChange={isChecked =>
                  pensionableField.onChange({ ...pensionableField.value, [practice.id]: isChecked })
                }
              />
            ))}
          </RowGroup>
          <Text variant="caption" color="textSecondary">
            You can change this on each invoice, and add a code by editing the practice. Agency, limited-company and
            private work isn’t pensionable, and out-of-hours work uses another form.
          </Text>
        </>
      )}
    </Page>
  );
}
