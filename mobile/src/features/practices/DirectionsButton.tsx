import { formatAddressLine, type Practice } from '@locumfolio/domain';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import { Linking, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { Button, useFeedback } from '../../ui';

// Each of these addresses opens the platform's maps app when it is installed, and a web page otherwise.
const DIRECTIONS_URL_PREFIX =
  Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'https://www.google.com/maps/dir/?api=1&destination=';

interface Props {
  practice: Practice;
  variant: 'overlay' | 'secondary';
  style?: StyleProp<ViewStyle>;
}

/** Opens directions to `practice`, or its editor if it has no address. */
export function DirectionsButton({ practice, ...buttonProps }: Props) {
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();

  async function openDirections() {
    try {
      await Linking.openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(formatAddressLine(practice.address)));
    } catch {
      showToast({ message: 'Couldn’t open a maps app on this device.', tone: 'danger' });
    }
  }

  if (practice.address === '') {
    const editPractice = () => navigation.navigate('PracticeEditor', { practiceId: practice.id });
    return <Button label="Add address" icon={MapPinPlus} size="small" {...buttonProps} onPress={editPractice} />;
  }
  return <Button label="Directions" icon={Navigation} size="small" {...buttonProps} onPress={openDirections} />;
}
