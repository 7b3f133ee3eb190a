import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from '../ui';
import { useUnloadWarning } from './useUnloadWarning';

/**
 * While `hasUnsavedChanges`, asks before the screen is left in any way. Returns a function that leaves without
 * asking, for use after a save: it goes back, or runs the navigation passed to it.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): (leaveScreen?: () => void) => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isLeavingRef = useRef(false);

  useUnloadWarning(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) return navigation.dispatch(data.action);
    void requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you’ve entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return (leaveScreen = () => navigation.goBack()) => {
    isLeavingRef.current = true;
    leaveScreen();
  };
}
