import type { Practice } from '@locumfolio/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { v4 as createId } from 'uuid';
import { useAppNavigation } from '../../navigation';
import { useRecords } from '../../store';

/** Returns a function that opens the practice editor above the current screen. `onAdded` runs if the user saves. */
export function useAddPractice(onAdded: (practice: Practice) => void): () => void {
  const navigation = useAppNavigation();
  const [newPracticeId, setNewPracticeId] = useState('');
  const newPractice = useRecords(data => data.practices.get(newPracticeId));
  const reportAddition = useEffectEvent(onAdded);

  useEffect(() => {
    if (!newPractice) return;
    setNewPracticeId('');
    reportAddition(newPractice);
  }, [newPractice]);

  return () => {
    const practiceId = createId();
    setNewPracticeId(practiceId);
    navigation.navigate('PracticeEditor', { newPracticeId: practiceId });
  };
}
