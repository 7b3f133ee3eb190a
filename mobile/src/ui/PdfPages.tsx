import { toBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';
import { v4 as createUuid } from 'uuid';
import { PAGE_GAP, type PdfPagesProps } from './pdfPagesProps';

const FIT_WIDTH = 0;

/** Draws every page of a PDF, one below another, in a parent that is tall enough for them all. */
export function PdfPages({ bytes, width, onLoad, onError }: PdfPagesProps) {
  const [filePath, setFilePath] = useState<string | null>(null);

  // Given a data URI, react-native-pdf would leave a copy, bank details included, in the cache directory.
  useEffect(() => {
    const { fs } = ReactNativeBlobUtil;
    const path = `${fs.dirs.CacheDir}/preview-${createUuid()}.pdf`;
    const pendingWrite = fs.writeFile(path, toBase64(bytes), 'base64').then(() => setFilePath(path), onError);
    // The system empties the cache directory eventually, so a failed deletion needs no handling.
    return () => void pendingWrite.then(() => fs.unlink(path)).catch(() => undefined);
  }, [bytes, onError]);

  if (filePath === null) return null;
  return (
    <Pdf
      source={{ uri: `file://${filePath}` }}
      fitPolicy={FIT_WIDTH}
      spacing={PAGE_GAP}
      scrollEnabled={false}
      showsVerticalScrollIndicator={false}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onError={onError}
      style={[styles.pages, { width }]}
    />
  );
}

const styles = StyleSheet.create({
  // Touches pass through to the scrolling page around the preview.
  pages: { flex: 1, backgroundColor: 'transparent', pointerEvents: 'none' },
});
