import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { radii, sizes, spacing } from '@locumfolio/theme';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextInputComponentContext } from '../forms/BaseInput';
import { createStyles } from '../theme';
import { useAndroidBack } from '../useAndroidBack';
import { useClearToastOnMount } from './feedbackStore';
import { SheetContainer } from './OverlayProvider';
import { SheetHeader, type SheetProps } from './SheetHeader';

// Screen readers would read the library's default backdrop, background and handle as "Bottom sheet".

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />;
}

function Background() {
  return <View style={useStyles().background} />;
}

function Handle(props: BottomSheetHandleProps) {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} indicatorStyle={useStyles().handle} />
    </View>
  );
}

/** Sheets are drawn above the whole stack, so one left open would cover the next screen, such as a notification's. */
function useCloseOnNavigation(onClose: () => void): void {
  const navigation = use(NavigationContainerRefContext);
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    const routeKey = navigation?.getCurrentRoute()?.key;
    return navigation?.addListener('state', () => {
      if (navigation.getCurrentRoute()?.key !== routeKey) closeSheet();
    });
  }, [navigation]);
}

export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  useClearToastOnMount();
  useAndroidBack(onClose);
  useCloseOnNavigation(onClose);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      // Without `dismiss`, the library never removes a sheet that unmounts before its first animation starts,
      // or whose closing animation is interrupted by the keyboard.
      modal?.dismiss();
      Keyboard.dismiss();
    };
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
      topInset={insets.top}
      maxDynamicContentSize={height * 0.85}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      containerComponent={SheetContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - sizes.dialogWidth) / 2) }}
    >
      <BottomSheetScrollView
        onAccessibilityEscape={onClose}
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
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.card + 4,
    borderTopRightRadius: radii.card + 4,
    backgroundColor: palette.background,
  },
  handle: { backgroundColor: palette.borderStrong, width: 36 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
