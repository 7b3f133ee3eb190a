import { radii } from '@locumfolio/theme';
import { useState } from 'react';
import { Image } from 'react-native';
import { Button, createStyles, LoadingState, Notice, Text, Touchable } from '../../ui';
import { useIsUploadPending } from './receiptStore';
import { ReceiptViewer } from './ReceiptViewer';
import { useReceiptImage } from './useReceiptImage';

const UNAVAILABLE_MESSAGES = {
  notUploaded: 'This receipt is still on the device that added it. Open Locumfolio there while online to upload it.',
  unreachable: 'This receipt isn’t on this device yet. Connect to the internet to fetch it.',
};

export function ReceiptPreview({
  receiptPath,
  unsavedBytes,
}: {
  receiptPath: string;
  unsavedBytes: Uint8Array | null;
}) {
  const styles = useStyles();
  const { image, retry } = useReceiptImage(receiptPath, unsavedBytes);
  const isUploadPending = useIsUploadPending(receiptPath);
  const [isViewing, setIsViewing] = useState(false);

  if (image === 'loading') return <LoadingState label="Loading the receipt…" />;
  if (typeof image === 'string') {
    return (
      <Notice message={UNAVAILABLE_MESSAGES[image]}>
        <Button label="Try again" variant="text" size="small" onPress={retry} />
      </Notice>
    );
  }
  return (
    <>
      <Touchable aria-label="View receipt" onPress={() => setIsViewing(true)} style={styles.frame}>
        <Image aria-hidden source={{ uri: image.uri }} resizeMode="contain" style={styles.image} />
      </Touchable>
      {isUploadPending && (
        <Text variant="caption" color="textSecondary">
          Saved on this device and waiting to upload.
        </Text>
      )}
      {isViewing && <ReceiptViewer receipt={image} onClose={() => setIsViewing(false)} />}
    </>
  );
}

const useStyles = createStyles(palette => ({
  frame: { borderRadius: radii.tile, backgroundColor: palette.surfaceMuted, overflow: 'hidden' },
  image: { width: '100%', height: 180 },
}));
