import { spacing } from '@locumfolio/theme';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { DialogFrame } from '../layout/DialogFrame';
import { useIsWide } from '../theme';
import { useClearToastOnMount } from './feedbackStore';
import { SheetHeader, type SheetProps } from './SheetHeader';

/** `Modal` gives the browser version what a gesture-driven sheet lacks: a focus trap, Escape and the dialog role. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const isWide = useIsWide();
  useClearToastOnMount();
  return (
    <Modal transparent animationType="none" aria-label={title} onRequestClose={onClose}>
      <DialogFrame onClose={onClose} placement={isWide ? 'center' : 'bottom'} style={isWide && styles.dialog}>
        <ScrollView contentContainerStyle={[styles.content, { padding: isWide ? spacing.xl : spacing.lg }]}>
          <SheetHeader title={title} onClose={onClose} />
          {children}
        </ScrollView>
      </DialogFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: 460 },
  content: { gap: spacing.md },
});
