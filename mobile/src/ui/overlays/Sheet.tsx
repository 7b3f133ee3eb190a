import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { radii, sizes, spacing } from '@locumfolio/theme';
import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextInputComponentContext } from '../forms/BaseInput';
import { createStyles } from '../theme';
import { SheetHeader, type SheetProps } from './SheetHeader';

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function handleDismiss() {
    // The library also reports the closing animation that follows an unmount, when another sheet may be open.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      maxDynamicContentSize={height * 0.85}
      accessible={false}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      style={{ marginHorizontal: Math.max(0, (width - sizes.dialogWidth) / 2) }}
    >
      <BottomSheetScrollView
        accessibilityViewIsModal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <SheetHeader title={title} onClose={onClose} />
        <TextInputComponentContext value={BottomSheetTextInput}>{children}</TextInputComponentContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(palette => ({
  background: { backgroundColor: palette.background, borderRadius: radii.card + 4 },
  handle: { backgroundColor: palette.borderStrong, width: 36 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
