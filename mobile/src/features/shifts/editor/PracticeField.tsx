import { formatPracticeSummary } from '@locumfolio/domain';
import { useState } from 'react';
import { useRecords } from '../../../store';
import { FieldError, ListRow, PracticeAvatar, RowGroup, useFormField } from '../../../ui';
import { PracticePickerSheet } from '../../practices/PracticePickerSheet';
import { useAddPractice } from '../../practices/useAddPractice';
import type { ShiftFormState } from './useShiftForm';

export function PracticeField({ form, selectPractice }: ShiftFormState) {
  const { value: practiceId, error } = useFormField(form, 'practiceId');
  const practice = useRecords(data => data.practices.get(practiceId));
  const addPractice = useAddPractice(selectPractice);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          aria-label={`Practice, ${practice?.name ?? 'none'}`}
          title={practice?.name ?? 'Choose a practice'}
          subtitle={practice && formatPracticeSummary(practice)}
          leading={practice && <PracticeAvatar name={practice.name} colorIndex={practice.colorIndex} />}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <FieldError message={error} />
      {isPicking && (
        <PracticePickerSheet
          selectedId={practiceId}
          onSelect={selectPractice}
          onAdd={addPractice}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
