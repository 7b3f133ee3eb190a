import {
  createInvoiceContent,
  createInvoices,
  formatCount,
  formatPence,
  formatShortDate,
  getReadyToInvoice,
  listNextInvoiceNumbers,
  sumInvoiceContents,
  type IsoDate,
  type Shift,
} from '@locumfolio/domain';
import { uniq, xor } from 'es-toolkit';
import { useState } from 'react';
import { useDiscardGuard, useRecordNavigation } from '../../navigation';
import { useAccountData, useDispatch, useToday } from '../../store';
import { CheckboxRow, Page, RowGroup, Text, useFeedback, useIsCompact } from '../../ui';
import { MissingDetailsNotice } from './compose/MissingDetailsNotice';
import { NothingToInvoice } from './compose/NothingToInvoice';
import { PensionableSwitch } from './compose/PensionableSwitch';
import { TotalFooter } from './compose/TotalFooter';
import { arrangeRowText, joinDetails } from './invoiceText';

function describeDates(shifts: readonly Shift[], today: IsoDate): string {
  const endShifts = [...shifts.slice(0, 1), ...shifts.slice(-1)];
  return uniq(endShifts.map(shift => formatShortDate(shift.date, today))).join(' to ');
}

/** Names the pension, because it makes the total higher than "Ready to invoice". */
function describeTotal(shiftCount: number, contributionPence: number): string {
  const shiftsText = formatCount(shiftCount, 'shift');
  return contributionPence > 0 ? `${shiftsText} + ${formatPence(contributionPence)} pension` : shiftsText;
}

export function InvoiceAllScreen() {
  const { openTab, openInvoice } = useRecordNavigation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const data = useAccountData();
  const today = useToday();
  const isCompact = useIsCompact();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [pensionableChoices, setPensionableChoices] = useState<Record<string, boolean>>({});
  const leaveScreen = useDiscardGuard(excludedIds.length > 0 || Object.keys(pensionableChoices).length > 0);

  const drafts = getReadyToInvoice(data, today).groups.map(({ practice, shifts }) => {
    const work = { practice, shifts, pensionable: pensionableChoices[practice.id] ?? practice.pensionable };
    return { ...work, content: createInvoiceContent(data.profile, work) };
  });
  const selectedDrafts = drafts.filter(draft => !excludedIds.includes(draft.practice.id));
  const totals = sumInvoiceContents(selectedDrafts.map(draft => draft.content));
  const numbers = listNextInvoiceNumbers(data.profile, data.invoices.values(), selectedDrafts.length);

  async function handleCreate() {
    const requests = selectedDrafts.map(({ content, pensionable }) => ({ shiftIds: content.shiftIds, pensionable }));
    const result = await dispatch(createInvoices, { requests });
    if (!result.ok) return;
    showToast({ message: `${formatCount(result.value.length, 'invoice')} created, ready to send` });
    const [firstInvoice, secondInvoice] = result.value;
    leaveScreen(() => {
      if (firstInvoice && !secondInvoice) openInvoice(firstInvoice.id, { replace: true });
      else openTab({ screen: 'Invoices', params: { filter: 'draft' } });
    });
  }

  if (drafts.length === 0) {
    return (
      <Page title="Invoice all" leading="close">
        <NothingToInvoice />
      </Page>
    );
  }

  function renderCheckbox(draft: (typeof drafts)[number]) {
    const number = numbers[selectedDrafts.indexOf(draft)] ?? 'Left out';
    const details = `${joinDetails(number, formatCount(draft.shifts.length, 'shift'))}\n${describeDates(draft.shifts, today)}`;
    return (
      <CheckboxRow
        key={draft.practice.id}
        title={draft.practice.name}
        {...arrangeRowText(details, draft.content.totalPence, isCompact)}
        isChecked={selectedDrafts.includes(draft)}
        onChange={() => setExcludedIds(xor(excludedIds, [draft.practice.id]))}
      />
    );
  }

  return (
    <Page
      title="Invoice all"
      leading="close"
      footer={
        <TotalFooter
          totalPence={totals.totalPence}
          detail={describeTotal(totals.shiftCount, totals.employerContributionPence)}
          buttonLabel={`Create ${formatCount(selectedDrafts.length, 'invoice')}`}
          onPress={handleCreate}
        />
      }
    >
      <Text color="textSecondary">One invoice for each practice, dated today. Nothing is sent yet.</Text>
      <MissingDetailsNotice practices={selectedDrafts.map(draft => draft.practice)} />
      {data.profile.pensionEnabled ? (
        drafts.map(draft => (
          <RowGroup key={draft.practice.id}>
            {renderCheckbox(draft)}
            {selectedDrafts.includes(draft) && (
              <PensionableSwitch
                content={draft.content}
                value={draft.pensionable}
                onChange={value => setPensionableChoices({ ...pensionableChoices, [draft.practice.id]: value })}
              />
            )}
          </RowGroup>
        ))
      ) : (
        <RowGroup>{drafts.map(renderCheckbox)}</RowGroup>
      )}
    </Page>
  );
}
