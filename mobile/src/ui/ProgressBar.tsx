import { radii } from '@locumfolio/theme';
import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { createStyles } from './theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** A palette value. Defaults to the primary colour. */
  color?: string;
}

export function ProgressBar({ label, fraction, color }: Props) {
  const styles = useStyles();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }, color !== undefined && { backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: palette.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: palette.primary },
}));
