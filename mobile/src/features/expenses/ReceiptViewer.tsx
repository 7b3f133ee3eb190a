import { spacing } from '@locumfolio/theme';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { Image, Modal, ScrollView, StatusBar, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '../../services/ServicesContext';
import { createStyles, IconButton, Notice, Row, Text } from '../../ui';
import type { LoadedReceipt } from './useReceiptImage';

const ZOOM_SCALE = 2.5;

export function ReceiptViewer({ receipt, onClose }: { receipt: LoadedReceipt; onClose: () => void }) {
  const styles = useStyles();
  const { sharing } = useServices();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const scale = isZoomed ? ZOOM_SCALE : 1;

  function shareReceipt() {
    setHasShareFailed(false);
    const file = { name: 'Receipt.jpg', mimeType: 'image/jpeg', bytes: receipt.jpegBytes };
    return sharing.shareFiles([file]).catch(() => setHasShareFailed(true));
  }

  return (
    <Modal
      animationType="fade"
      aria-label="Receipt"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* A modal is a window of its own, whose insets differ from those of the screen beneath it. */}
      <SafeAreaProvider>
        <SafeAreaView style={styles.window}>
          <Row gap="sm" style={styles.header}>
            <IconButton icon={X} label="Close receipt" onPress={onClose} />
            <Text variant="subheading" role="heading" color="textInverse" style={styles.fill}>
              Receipt
            </Text>
            <IconButton
              icon={isZoomed ? ZoomOut : ZoomIn}
              label={isZoomed ? 'Zoom out' : 'Zoom in'}
              onPress={() => setIsZoomed(!isZoomed)}
            />
            <IconButton icon={Share} label="Share receipt" onPress={shareReceipt} />
          </Row>
          {hasShareFailed && <Notice tone="danger" message="Couldn’t share the receipt. Try again." />}
          <View style={styles.fill} onLayout={event => setFrame(event.nativeEvent.layout)}>
            <ScrollView maximumZoomScale={ZOOM_SCALE} tabIndex={0}>
              <ScrollView horizontal tabIndex={0}>
                <Image
                  accessible
                  aria-label="Photo of the receipt"
                  source={{ uri: receipt.uri }}
                  resizeMode="contain"
                  style={{ width: frame.width * scale, height: frame.height * scale }}
                />
              </ScrollView>
            </ScrollView>
          </View>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles(palette => ({
  window: { flex: 1, backgroundColor: palette.sidebar },
  header: { padding: spacing.lg },
  fill: { flex: 1 },
}));
