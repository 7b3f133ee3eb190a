import { radii } from '@locumfolio/theme';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui';
import type { ReceiptDropZoneProps } from './receiptDropZoneProps';

/** Accepts a drop anywhere in the window, because the browser would open a file that missed and discard the form. */
export function ReceiptDropZone({ onDrop, children }: ReceiptDropZoneProps) {
  const styles = useStyles();
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    function handleDragEvent(event: DragEvent) {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setIsDragging(event.type === 'dragover');
      const file = event.dataTransfer.files[0];
      if (event.type === 'drop' && file) onDrop(file);
    }
    const controller = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, handleDragEvent, { signal: controller.signal });
    }
    return () => controller.abort();
  }, [onDrop]);

  return <View style={isDragging && styles.active}>{children}</View>;
}

const useStyles = createStyles(palette => ({
  active: { borderRadius: radii.card, boxShadow: `0 0 0 3px ${palette.primary}` },
}));
