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
}

/** The steps that New invoice and Reissue share: check the input, preview the PDF, save, open the invoice. */
export function useInvoiceFlow<Input>({ action, input, isDirty }: Options<Input>) {
  const navigation = useNavigation();
  const { openInvoice } = useRecordNavigation();
  const dispatch = useDispatch();
  const runDry = useDryRun();
  const { showToast } = useFeedback();
  // `input` follows sync, so the preview keeps its own: a shift that arrives later must not be billed unseen.
  const [preview, setPreview] = useState<{ invoice: Invoice; input: Input } | null>(null);
  const isSavedRef = useRef(false);

  const closePreview = () => setPreview(null);
  const leaveScreen = useDiscardGuard(isDirty && preview === null);
  // The system's Back returns from the preview to the form.
  usePreventRemove(preview !== null, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else closePreview();
  });

  function openPreview() {
    const result = runDry(action, input);
    if (result.ok) setPreview({ invoice: result.value, input });
    else showToast({ message: result.error.message, tone: 'danger' });
  }

  async function saveInvoice() {
    if (!preview) return;
    const result = await dispatch(action, preview.input);
    if (!result.ok) return;
    isSavedRef.current = true;
    showToast({ message: `${result.value.number} saved` });
    leaveScreen(() => openInvoice(result.value.id, { replace: true }));
  }

  return { preview: preview?.invoice ?? null, openPreview, closePreview, saveInvoice };
}
