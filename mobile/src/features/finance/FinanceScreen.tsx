import { calculateMonthlyTotals, getChartRange, getPeriodRange, getTaxYear, type Period } from '@locumfolio/domain';
import Download from 'lucide-react-native/icons/download';
import { useMemo, useState } from 'react';
import { useAppNavigation } from '../../navigation';
import { useRecords, useToday } from '../../store';
import {
  Button,
  Columns,
  IconButton,
  ScrollContent,
  SearchField,
  SearchToggle,
  SegmentedControl,
  TabPage,
  useIsWide,
} from '../../ui';
import { CategoryBreakdown, PracticeBreakdown } from './Breakdowns';
import { ExpenseList } from './ExpenseList';
import { MonthlyChart } from './MonthlyChart';
import { PeriodSummary } from './PeriodSummary';
import { TaxAndPensionLinks } from './TaxAndPensionLinks';

const SECTION_OPTIONS = [
  { value: 'expenses', label: 'Expenses' },
  { value: 'categories', label: 'Categories' },
  { value: 'practices', label: 'Practices' },
] as const;

type Section = (typeof SECTION_OPTIONS)[number]['value'];

export function FinanceScreen() {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const today = useToday();
  const shifts = useRecords(data => data.shifts);
  const expenses = useRecords(data => data.expenses);
  // Null follows today, so an app left open over the end of a month moves on with it.
  const [chosenPeriod, setChosenPeriod] = useState<Period | null>(null);
  const [section, setSection] = useState<Section>('expenses');
  // Null while a phone's search is closed.
  const [query, setQuery] = useState<string | null>(null);

  const period = useMemo<Period>(() => chosenPeriod ?? { kind: 'month', date: today }, [chosenPeriod, today]);
  const range = useMemo(() => getPeriodRange(period), [period]);
  const months = useMemo(
    () => calculateMonthlyTotals({ shifts, expenses }, getChartRange(period)),
    [shifts, expenses, period],
  );

  const summary = <PeriodSummary period={period} onChange={setChosenPeriod} />;
  const chart = <MonthlyChart key={period.kind + period.date} months={months} initialDate={period.date} />;
  const links = <TaxAndPensionLinks taxYear={getTaxYear(period.date)} />;
  const searchField = (
    <SearchField label="Search expenses" value={query ?? ''} onChange={setQuery} autoFocus={!isWide} />
  );
  const exportsButton = <IconButton icon={Download} label="Exports" onPress={() => navigation.navigate('Exports')} />;
  const expenseButtons = (
    <Columns>
      <Button label="Add expense" variant="secondary" onPress={() => navigation.navigate('ExpenseEditor')} />
      <Button label="Import statement" variant="secondary" onPress={() => navigation.navigate('StatementImport')} />
    </Columns>
  );

  if (isWide) {
    const detail = (
      <ScrollContent>
        {chart}
        {links}
        <PracticeBreakdown range={range} />
        <CategoryBreakdown range={range} />
      </ScrollContent>
    );
    const header = (
      <>
        {summary}
        {expenseButtons}
        {searchField}
      </>
    );
    return (
      <TabPage title="Finance" actions={exportsButton} scroll={false} detail={detail}>
        <ExpenseList range={range} query={query ?? ''} header={header} />
      </TabPage>
    );
  }

  // A phone's search replaces the overview, so that its results show above the keyboard.
  if (query !== null) {
    const closeButton = <SearchToggle isOpen onPress={() => setQuery(null)} />;
    return (
      <TabPage title="Expenses" actions={closeButton} scroll={false}>
        <ExpenseList key="search" range={range} query={query} header={searchField} />
      </TabPage>
    );
  }

  const actions = (
    <>
      <SearchToggle isOpen={false} onPress={() => setQuery('')} />
      {exportsButton}
    </>
  );
  const header = (
    <>
      {summary}
      {chart}
      {expenseButtons}
      {links}
      <SegmentedControl label="Details" options={SECTION_OPTIONS} value={section} onChange={setSection} />
      {section === 'categories' && <CategoryBreakdown range={range} />}
      {section === 'practices' && <PracticeBreakdown range={range} />}
    </>
  );
  return (
    <TabPage title="Finance" actions={actions} scroll={false}>
      <ExpenseList range={range} query="" header={header} isHeaderOnly={section !== 'expenses'} />
    </TabPage>
  );
}
