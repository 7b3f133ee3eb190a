import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * Loads a screen's code when it first opens. `React.lazy` would hold its fallback for 300 ms,
 * far longer than a precached chunk takes to load.
 */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loadedScreen: ComponentType<Props> | null = null;

  return function LazyScreen(props: Props) {
    const [Screen, setScreen] = useState(() => loadedScreen);
    const { showBoundary } = useErrorBoundary();

    useEffect(() => {
      if (Screen) return;
      loadScreen().then(screen => {
        loadedScreen = screen;
        setScreen(() => screen);
      }, showBoundary);
    }, [Screen, showBoundary]);

    return Screen && <Screen {...props} />;
  };
}
