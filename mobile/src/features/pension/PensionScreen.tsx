import {
  formatCount,
  formatMonth,
  formatPence,
  formatTaxYear,
  getAmountToPayPence,
  getEmployeeSharePence,
  getPensionYear,
  listFormBs,
  NATION_LABELS,
  sumFormBs,
  usesLocumForms,
} from '@locumfolio/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation';
import { useAccountData, useToday } from '../../store';
import {
  Button,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  Notice,
  Page,
  PeriodStepper,
  RowGroup,
  SectionHeader,
} from '../../ui';
import { describeFormB } from './describeFormB';
import { FormBStatusPill } from './FormBStatusPill';
import { PartPaidNotice } from './PartPaidNotice';
import { SummaryCard } from './SummaryCard';
import { usePensionToDoItems } from './usePensionToDoItems';

const TITLE = 'NHS pension';

function DeadlineList() {
  const items = usePensionToDoItems();
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title="To do" />
      <RowGroup>
        {items.map(item => (
          <ListRow
            key={item.key}
            title={item.title}
            subtitle={item.detail}
            leading={<IconTile icon={item.icon} tone={item.tone} />}
            onPress={item.onPress}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function PensionScreen() {
  const data = useAccountData();
  const today = useToday();
  const navigation = useAppNavigation();
  const [pensionYear, setPensionYear] = useState(getPensionYear(today));
  const { pensionEnabled, nation } = data.profile;
  const allFormBs = listFormBs(data);
  const openSettings = () => navigation.navigate('PensionSettings');

  if (allFormBs.length === 0 && !pensionEnabled) {
    return (
      <Page title={TITLE}>
        <EmptyState
          icon={Landmark}
          title="Pension your locum work"
          message="Add the employer contribution to your invoices, get Form A and Form B worksheets, and be reminded before each deadline."
        >
          <Button label="Set up NHS pension" onPress={openSettings} />
        </EmptyState>
      </Page>
    );
  }

  if (allFormBs.length === 0 && !usesLocumForms(nation)) {
    return (
      <Page title={TITLE}>
        <EmptyState
          icon={Landmark}
          title={`No worksheets for ${NATION_LABELS[nation]}`}
          message="Your health authority pays the employer share, so it isn’t added to your invoices. Use its own forms to pension your work."
        >
          <Button label="Pension settings" variant="secondary" onPress={openSettings} />
        </EmptyState>
      </Page>
    );
  }

  const formBs = allFormBs.filter(formB => getPensionYear(formB.month) === pensionYear).reverse();
  const totals = sumFormBs(formBs);
  return (
    <Page title={TITLE} action={<IconButton icon={Settings} label="Pension settings" onPress={openSettings} />}>
      <PeriodStepper
        title={`Pension year ${formatTaxYear(pensionYear)}`}
        subtitle="1 April to 31 March"
        unit="pension year"
        onStep={offset => setPensionYear(pensionYear + offset)}
      />
      <SummaryCard
        label="Pensionable pay"
        amountPence={totals.pensionablePayPence}
        caption="By the month in which each invoice was paid"
        figures={[
          { label: 'Your share', amountPence: getEmployeeSharePence(totals) },
          { label: 'Employer share', amountPence: totals.employerContributionPence },
        ]}
      />
      {!pensionEnabled && (
        <Notice message="NHS pension is off, so new invoices aren’t pensioned and you get no reminders." />
      )}
      <PartPaidNotice />
      <DeadlineList />
      <SectionHeader title="Form B by month" />
      {formBs.length === 0 ? (
        <EmptyState
          icon={FileText}
          title={`No forms in ${formatTaxYear(pensionYear)}`}
          message="A month’s Form B appears here when a pensioned invoice is paid. Choose which practices are pensionable in Pension settings."
        />
      ) : (
        <RowGroup>
          {formBs.map(formB => (
            <ListRow
              key={formB.month}
              title={formatMonth(formB.month)}
              subtitle={`${formatCount(formB.rows.length, 'invoice')} · ${describeFormB(formB, today)}`}
              value={formatPence(getAmountToPayPence(formB))}
              badge={<FormBStatusPill formB={formB} />}
              onPress={() => navigation.navigate('FormB', { month: formB.month })}
            />
          ))}
        </RowGroup>
      )}
    </Page>
  );
}
