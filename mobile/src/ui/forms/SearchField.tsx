import { radii, sizes, spacing } from '@locumfolio/theme';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { createStyles } from '../theme';
import { BaseInput } from './BaseInput';

interface Props {
  label: string;
  value: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame]}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <BaseInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" variant="plain" onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control - 2,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focusedFrame: { borderColor: palette.primary },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
