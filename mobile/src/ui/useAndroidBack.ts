import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is defined, Android's back button calls it. The handler that was enabled last takes priority. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  // `BackHandler` does nothing on iOS, and logs an error on the web.
  const isEnabled = onBack !== undefined && Platform.OS !== 'web';
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
