import type { Action, Invoice } from '@locumfolio/domain';
import { usePreventRemove, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDiscardGuard, useRecordNavigation } from '../../../navigation';
import { useDispatch } from '../../../store';
import { useFeedback } from '../../../ui';
import { useDryRun } from './useDryRun';

interface Options<Input> {
  action: Action<Input, Invoice>;
  input: Input;
  isDirty: boolean;
  /** Set while the caller shows a step of its own, which the system's Back then closes. */
  closeStep?: () => void;
}

/** The steps that New invoice and Reissue share: check the input, preview the PDF, save, open the invoice. */
export function useInvoiceFlow<Input>({ action, input, isDirty, closeStep }: Options<Input>) {
  const navigation = useNavigation();
  const { openInvoice } = useRecordNavigation();
  const dispatch = useDispatch();
  const runDry = useDryRun();
  const { showToast } = useFeedback();
  const [preview, setPreview] = useState<Invoice | null>(null);
  const isSavedRef = useRef(false);

  const closePreview = () => setPreview(null);
  const goToPreviousStep = preview ? closePreview : closeStep;
  const leaveScreen = useDiscardGuard(isDirty && !goToPreviousStep);
  usePreventRemove(goToPreviousStep !== undefined, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else goToPreviousStep?.();
  });

  function openPreview() {
    const result = runDry(action, input);
    if (result.ok) setPreview(result.value);
    else showToast({ message: result.error.message, tone: 'danger' });
  }

  async function saveInvoice() {
    const result = await dispatch(action, input);
    if (!result.ok) return;
    isSavedRef.current = true;
    showToast({ message: `${result.value.number} saved` });
    leaveScreen(() => openInvoice(result.value.id, { replace: true }));
  }

  return { preview, openPreview, closePreview, saveInvoice };
}
