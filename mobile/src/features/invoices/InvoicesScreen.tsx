import { listInvoices, searchInvoices, type InvoiceFilter } from '@locumfolio/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useAppNavigation, useRecordNavigation, type ScreenProps } from '../../navigation';
import { useRecords, useToday } from '../../store';
import {
  Button,
  CardSegment,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  List,
  SearchField,
  SearchToggle,
  TabPage,
  useIsWide,
} from '../../ui';
import { InvoicePane } from './detail/InvoicePane';
import { InvoiceRow } from './InvoiceRow';
import { INVOICE_STATUS_APPEARANCES } from './InvoiceStatusPill';
import { OutstandingLink, ReadyToInvoiceCard } from './InvoiceSummaries';

const FILTERS: readonly InvoiceFilter[] = ['all', 'draft', 'sent', 'overdue', 'paid', 'void'];

export function InvoicesScreen({ route }: ScreenProps<'Invoices'>) {
  const navigation = useAppNavigation();
  const { openTab, openInvoice } = useRecordNavigation();
  const invoices = useRecords(data => data.invoices);
  const practices = useRecords(data => data.practices);
  const today = useToday();
  const isWide = useIsWide();
  /** Null while a phone's search field is closed. */
  const [query, setQuery] = useState<string | null>(null);

  const filter = FILTERS.find(candidate => candidate === route.params?.filter) ?? 'all';
  // The default ignores the filter, so that marking an invoice paid never swaps another one under the pointer.
  const selectedId = isWide ? (route.params?.invoiceId ?? listInvoices(invoices)[0]?.id) : undefined;
  const rows = useMemo(
    () => searchInvoices({ invoices, practices }, { filter, query: query ?? '', today }),
    [invoices, practices, filter, query, today],
  );

  function updateParams(params: { filter?: InvoiceFilter; invoiceId?: string }) {
    openTab({ screen: 'Invoices', params: { ...route.params, ...params } });
  }

  function showAllInvoices() {
    setQuery(null);
    updateParams({ filter: 'all' });
  }

  if (invoices.size === 0) {
    return (
      <TabPage title="Invoices">
        <ReadyToInvoiceCard />
        <EmptyState
          icon={FileText}
          title="No invoices yet"
          message="Choose a practice, select the shifts you’ve worked there, and your invoice is ready to send."
        >
          <Button label="New invoice" icon={Plus} onPress={() => navigation.navigate('NewInvoice')} />
        </EmptyState>
      </TabPage>
    );
  }

  const emptyState = (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={query ? 'No matching invoices' : `No ${filter} invoices`}
      message={query ? 'Search by invoice number, practice or amount.' : 'Your other invoices are under All.'}
    >
      <Button label="Show all invoices" variant="secondary" onPress={showAllInvoices} />
    </EmptyState>
  );

  return (
    <TabPage
      title="Invoices"
      scroll={false}
      detail={selectedId === undefined ? undefined : <InvoicePane key={selectedId} invoiceId={selectedId} />}
      actions={
        <>
          {!isWide && <SearchToggle isOpen={query !== null} onPress={() => setQuery(query === null ? '' : null)} />}
          <IconButton
            icon={Plus}
            label="New invoice"
            variant="primary"
            onPress={() => navigation.navigate('NewInvoice')}
          />
        </>
      }
    >
      <List
        header={
          <>
            {(isWide || query === null) && (
              <>
                <ReadyToInvoiceCard />
                <OutstandingLink />
              </>
            )}
            {(isWide || query !== null) && (
              <SearchField label="Search invoices" value={query ?? ''} onChange={setQuery} autoFocus={!isWide} />
            )}
            <ChipRow>
              {FILTERS.map(option => (
                <Chip
                  key={option}
                  label={option === 'all' ? 'All' : INVOICE_STATUS_APPEARANCES[option].label}
                  isSelected={option === filter}
                  onPress={() => updateParams({ filter: option })}
                />
              ))}
            </ChipRow>
          </>
        }
        data={rows}
        keyExtractor={invoice => invoice.id}
        emptyState={emptyState}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <InvoiceRow
              invoice={item}
              isSelected={item.id === selectedId}
              onPress={() => (isWide ? updateParams({ invoiceId: item.id }) : openInvoice(item.id))}
            />
          </CardSegment>
        )}
      />
    </TabPage>
  );
}
