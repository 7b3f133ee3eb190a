import { radii, spacing } from '@locumfolio/theme';
import { formatCount } from '@locumfolio/domain';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { EmptyState, LoadingState } from './EmptyState';
import { PdfPages } from './PdfPages';
import { A4_ASPECT_RATIO, PAGE_GAP } from './pdfPagesProps';
import { createStyles } from './theme';

interface Props {
  /** Null while the PDF is being created. */
  bytes: Uint8Array | null;
  label: string;
  /** These two report a failure to create the PDF, so the result of `usePdf` can be spread into the props. */
  hasFailed?: boolean;
  retry?: () => void;
}

/** Shows every page of an A4 PDF at the available width. It does not scroll: its height fits all the pages. */
export function PdfPreview({ bytes, label, hasFailed, retry }: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [loaded, setLoaded] = useState<{ bytes: Uint8Array | null; pageCount: number } | null>(null);
  const [unreadableBytes, setUnreadableBytes] = useState<Uint8Array | null>(null);
  const handleLoad = useCallback((pageCount: number) => setLoaded({ bytes, pageCount }), [bytes]);
  const handleError = useCallback(() => setUnreadableBytes(bytes), [bytes]);

  if (hasFailed || (bytes !== null && bytes === unreadableBytes)) {
    return (
      <View style={styles.frame}>
        <EmptyState
          icon={FileWarning}
          tone="warning"
          title={hasFailed ? 'Couldn’t create the PDF' : 'Couldn’t show the preview'}
          message={hasFailed ? 'Your records are safe.' : 'The PDF is ready, and you can still share it.'}
        >
          {retry && <Button label="Try again" variant="secondary" onPress={retry} />}
        </EmptyState>
      </View>
    );
  }

  const isLoaded = bytes !== null && loaded?.bytes === bytes;
  // The last page count stays in use during a reload, so the content below does not jump.
  const pageCount = loaded?.pageCount ?? 1;
  const height = pageCount * (width / A4_ASPECT_RATIO + PAGE_GAP) - PAGE_GAP;
  return (
    <View style={styles.frame}>
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <View
          accessible
          role="img"
          aria-label={isLoaded ? `${label}, ${formatCount(pageCount, 'page')}` : label}
          aria-busy={!isLoaded}
          style={width > 0 ? { height } : styles.unmeasuredPage}
        >
          {bytes !== null && width > 0 && (
            <PdfPages bytes={bytes} width={width} onLoad={handleLoad} onError={handleError} />
          )}
        </View>
        {!isLoaded && (
          <View style={[StyleSheet.absoluteFill, styles.loadingCover]}>
            <LoadingState label="Preparing the PDF…" />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  frame: { padding: spacing.md, borderRadius: radii.card, backgroundColor: palette.surfaceMuted },
  unmeasuredPage: { aspectRatio: A4_ASPECT_RATIO },
  loadingCover: { borderRadius: spacing.sm, backgroundColor: palette.surface },
}));
