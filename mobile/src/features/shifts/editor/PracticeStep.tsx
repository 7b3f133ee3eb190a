import { formatPracticeSummary, listActivePractices, searchPractices, type Practice } from '@locumfolio/domain';
import Hospital from 'lucide-react-native/icons/hospital';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useRecords } from '../../../store';
import { Button, EmptyState, ListRow, Page, PracticeAvatar, RowGroup, SearchField, SectionHeader } from '../../../ui';
import { MAX_PRACTICES_WITHOUT_SEARCH } from '../../practices/PracticePickerSheet';
import { useAddPractice } from '../../practices/useAddPractice';

/** A new shift's first step. It is a page and not a sheet, so that choosing takes one tap. */
export function PracticeStep({ onSelect }: { onSelect: (practice: Practice) => void }) {
  const practices = useRecords(data => listActivePractices(data.practices));
  const addPractice = useAddPractice(onSelect);
  const [query, setQuery] = useState('');
  const matchingPractices = searchPractices(practices, query);

  if (practices.length === 0) {
    return (
      <Page title="New shift" leading="close">
        <EmptyState
          icon={Hospital}
          title="Where are you working?"
          message="Save the practice once, and its rate and mileage are filled in for every shift there."
        >
          <Button label="Add a practice" icon={Plus} onPress={addPractice} />
        </EmptyState>
      </Page>
    );
  }

  return (
    <Page title="New shift" leading="close">
      <SectionHeader title="Where are you working?" />
      {practices.length > MAX_PRACTICES_WITHOUT_SEARCH && (
        <SearchField label="Search practices" value={query} onChange={setQuery} />
      )}
      {matchingPractices.length > 0 && (
        <RowGroup>
          {matchingPractices.map(practice => (
            <ListRow
              key={practice.id}
              title={practice.name}
              subtitle={formatPracticeSummary(practice)}
              leading={<PracticeAvatar name={practice.name} colorIndex={practice.colorIndex} />}
              onPress={() => onSelect(practice)}
            />
          ))}
        </RowGroup>
      )}
      <Button label="Add a practice" icon={Plus} variant="secondary" onPress={addPractice} />
    </Page>
  );
}
