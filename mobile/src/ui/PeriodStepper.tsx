import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout/Stack';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Completes the buttons' labels: "Previous month", "Next tax year". */
  unit: string;
  onStep: (offset: 1 | -1) => void;
}

export function PeriodStepper({ title, subtitle, unit, onStep }: Props) {
  return (
    <Row gap="xs">
      <IconButton icon={ChevronLeft} label={`Previous ${unit}`} variant="plain" onPress={() => onStep(-1)} />
      <Stack fill gap="none" aria-live="polite">
        <Text variant="subheading" role="heading" align="center">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" align="center">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <IconButton icon={ChevronRight} label={`Next ${unit}`} variant="plain" onPress={() => onStep(1)} />
    </Row>
  );
}
