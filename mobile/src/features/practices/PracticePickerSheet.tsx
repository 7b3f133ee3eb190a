import { formatPracticeSummary, listPracticesByName, searchPractices, type Practice } from '@locumfolio/domain';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useRecords } from '../../store';
import { Button, Icon, ListRow, PracticeAvatar, RowGroup, SearchField, Sheet, type Option } from '../../ui';

export const MAX_PRACTICES_WITHOUT_SEARCH = 8;

export function createPracticeOption(practice: Practice): Option<string> {
  return {
    value: practice.id,
    label: practice.name,
    description: practice.archived ? 'Archived' : formatPracticeSummary(practice),
    leading: <PracticeAvatar name={practice.name} colorIndex={practice.colorIndex} />,
  };
}

interface Props {
  title?: string;
  selectedId?: string;
  /** Not called for the practice that is already selected. */
  onSelect: (practice: Practice) => void;
  /** Usually from `useAddPractice`, which must be called by a component that outlives this sheet. */
  onAdd: () => void;
  onClose: () => void;
}

function PracticeOptions({ selectedId, onSelect }: { selectedId?: string; onSelect: (practice: Practice) => void }) {
  const allPractices = useRecords(data => listPracticesByName(data.practices));
  const [query, setQuery] = useState('');
  const practices = allPractices.filter(practice => !practice.archived || practice.id === selectedId);
  const matchingPractices = searchPractices(practices, query);
  return (
    <>
      {practices.length > MAX_PRACTICES_WITHOUT_SEARCH && (
        <SearchField label="Search practices" value={query} onChange={setQuery} />
      )}
      {matchingPractices.length > 0 && (
        <RowGroup>
          {matchingPractices.map(practice => {
            const { label, description, leading } = createPracticeOption(practice);
            const isSelected = practice.id === selectedId;
            return (
              <ListRow
                key={practice.id}
                role="radio"
                aria-checked={isSelected}
                title={label}
                subtitle={description}
                leading={leading}
                trailing={isSelected && <Icon icon={Check} color="primary" />}
                onPress={() => onSelect(practice)}
              />
            );
          })}
        </RowGroup>
      )}
    </>
  );
}

/** Lists the active practices, and the selected one even if it is archived. */
export function PracticePickerSheet({ title = 'Practice', selectedId, onSelect, onAdd, onClose }: Props) {
  function selectPractice(practice: Practice) {
    onClose();
    if (practice.id !== selectedId) onSelect(practice);
  }

  function addPractice() {
    onClose();
    onAdd();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <PracticeOptions selectedId={selectedId} onSelect={selectPractice} />
      <Button label="Add a practice" icon={Plus} variant="secondary" onPress={addPractice} />
    </Sheet>
  );
}
