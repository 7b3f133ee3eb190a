import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { ImagePickResult } from '../../services/types';
import { Button, Card, Columns, FieldError, IconButton, Row, Stack, Text } from '../../ui';
import { ReceiptDropZone } from './ReceiptDropZone';
import { ReceiptPreview } from './ReceiptPreview';

const DENIED_MESSAGES = {
  camera: 'Locumfolio can’t use the camera. Choose a photo instead, or allow the camera in Settings.',
  library: 'Locumfolio can’t open your photos. Allow access in Settings.',
};

interface Props {
  receiptPath: string | null;
  /** The image at `receiptPath`, until the expense is saved. */
  unsavedBytes: Uint8Array | null;
  onChange: (jpegBytes: Uint8Array | null) => void;
}

export function ReceiptField({ receiptPath, unsavedBytes, onChange }: Props) {
  const { imagePicker } = useServices();
  const { convertDroppedImage } = imagePicker;
  const [isCameraAvailable, setIsCameraAvailable] = useState(false);
  const [error, setError] = useState<string>();
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  useEffect(() => {
    imagePicker.isCameraAvailable().then(setIsCameraAvailable, () => setIsCameraAvailable(false));
  }, [imagePicker]);

  async function attachImage(source: 'camera' | 'library', pendingResult: Promise<ImagePickResult>) {
    setError(undefined);
    setIsAccessDenied(false);
    const result = await pendingResult.catch(() => null);
    if (!result) return setError('Couldn’t read that picture. Choose a JPEG or PNG photo or a screenshot.');
    if (result.status === 'picked') onChange(result.jpegBytes);
    if (result.status !== 'denied') return;
    setError(DENIED_MESSAGES[source]);
    setIsAccessDenied(true);
    if (source === 'camera') setIsCameraAvailable(false);
  }

  function handleDrop(file: Blob) {
    if (!convertDroppedImage) return;
    void attachImage(
      'library',
      convertDroppedImage(file).then(jpegBytes => ({ status: 'picked', jpegBytes })),
    );
  }

  const canDrop = convertDroppedImage !== null && !isCameraAvailable;
  return (
    <ReceiptDropZone onDrop={handleDrop}>
      <Card>
        <Row>
          <Stack fill gap="none">
            <Text variant="bodyStrong">Receipt</Text>
            {!receiptPath && (
              <Text variant="caption" color="textSecondary">
                {canDrop ? 'Drop a photo here, or choose one.' : 'Keep a photo for your tax records.'}
              </Text>
            )}
          </Stack>
          {receiptPath && (
            <IconButton icon={Trash} label="Remove receipt" variant="plain" onPress={() => onChange(null)} />
          )}
        </Row>
        {receiptPath && <ReceiptPreview key={receiptPath} receiptPath={receiptPath} unsavedBytes={unsavedBytes} />}
        <Columns>
          {isCameraAvailable && (
            <Button
              label={receiptPath ? 'Retake photo' : 'Take photo'}
              icon={Camera}
              variant="secondary"
              size="small"
              onPress={() => attachImage('camera', imagePicker.pickImage('camera'))}
            />
          )}
          <Button
            label={receiptPath ? 'Replace photo' : 'Choose photo'}
            icon={ImageIcon}
            variant="secondary"
            size="small"
            onPress={() => attachImage('library', imagePicker.pickImage('library'))}
          />
        </Columns>
        <FieldError message={error} />
        {isAccessDenied && (
          <Button label="Open Settings" variant="text" size="small" onPress={() => Linking.openSettings()} />
        )}
      </Card>
    </ReceiptDropZone>
  );
}
