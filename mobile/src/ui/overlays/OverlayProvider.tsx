import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts sheets. Their content renders here, so it sees only the contexts above this provider. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardProvider>
        <SetSheetCountContext value={setSheetCount}>
          <BottomSheetModalProvider>
            {/* If it were collapsable, a change of `aria-hidden` would move the native stack to another parent view. */}
            <View collapsable={false} aria-hidden={sheetCount > 0} style={styles.fill}>
              {children}
            </View>
          </BottomSheetModalProvider>
        </SetSheetCountContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Wraps a sheet in the portal, and hides the screens beneath it from screen readers while it shows. */
export function SheetContainer({ children }: { children?: ReactNode }) {
  const setSheetCount = use(SetSheetCountContext);
  useLayoutEffect(() => {
    setSheetCount?.(count => count + 1);
    return () => setSheetCount?.(count => count - 1);
  }, [setSheetCount]);
  return children;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
