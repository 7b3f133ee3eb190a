import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type FocusEvent, type KeyboardEvent, type ReactNode } from 'react';
import { useIsCovered } from './useIsCovered.web';

const LAYER_STYLE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  outline: 'none',
  // The navigator toggles this inherited property above each tab, which would restyle every element in it.
  pointerEvents: 'auto',
};
// Unlike `display: none` and `inert`, this keeps the screen's styles and layout, so showing it again costs only a paint.
const HIDDEN_LAYER_STYLE: CSSProperties = { ...LAYER_STYLE, contentVisibility: 'hidden' };
// Safari has had it since version 18.
const HAS_CONTENT_VISIBILITY = CSS.supports('content-visibility', 'hidden');

interface Props {
  children: ReactNode;
  isDismissible?: boolean;
  isHidden?: boolean;
}

/** Keeps keyboard focus out of a covered screen and restores it on return. With `isDismissible`, Escape goes back. */
export function ScreenLayer({ children, isDismissible, isHidden }: Props) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isInvisible = useIsCovered() || isHidden;
  const layerRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement | null>(null);

  useEffect(() => {
    const layer = layerRef.current;
    if (!isFocused || !layer || layer.contains(document.activeElement)) return;
    (lastFocusedRef.current?.isConnected ? lastFocusedRef.current : layer).focus({ preventScroll: true });
  }, [isFocused]);

  // React also delivers the events of this screen's sheets, which are portals outside its element.
  function handleFocus({ currentTarget, target }: FocusEvent<HTMLElement>) {
    if (currentTarget.contains(target)) lastFocusedRef.current = target;
  }

  function handleKeyUp({ key, currentTarget, target }: KeyboardEvent) {
    if (isDismissible && key === 'Escape' && target instanceof Node && currentTarget.contains(target))
      navigation.goBack();
  }

  return (
    <div
      ref={layerRef}
      inert={!isFocused && !(isInvisible && HAS_CONTENT_VISIBILITY)}
      tabIndex={-1}
      style={isInvisible ? HIDDEN_LAYER_STYLE : LAYER_STYLE}
      onFocus={handleFocus}
      onKeyUpCapture={handleKeyUp}
    >
      {children}
    </div>
  );
}
