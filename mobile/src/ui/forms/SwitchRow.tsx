import { radii, shadows } from '@locumfolio/theme';
import { View } from 'react-native';
import { PressableRow } from '../PressableRow';
import { createStyles } from '../theme';
import { FieldRow, type FieldLabelProps } from './FieldRow';

interface SwitchRowProps extends FieldLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which gives it a full-size touch target and one screen-reader stop. */
export function SwitchRow({ value, onChange, disabled, ...labelProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <PressableRow
      role="switch"
      aria-checked={value}
      aria-label={labelProps.label}
      accessibilityHint={labelProps.hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <FieldRow hasSmallControl {...labelProps}>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      </FieldRow>
    </PressableRow>
  );
}

const useStyles = createStyles(palette => ({
  track: { width: 48, padding: 2, borderRadius: radii.pill, backgroundColor: palette.borderStrong },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: palette.paper, boxShadow: shadows.raised },
}));
