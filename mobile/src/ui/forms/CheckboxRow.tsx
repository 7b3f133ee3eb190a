import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';
import { createStyles } from '../theme';

/** Only the mark. Its row carries the role and handles presses. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={16} />}
    </View>
  );
}

interface Props extends Omit<ListRowProps, 'leading' | 'onPress' | 'role'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: Props) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={<CheckboxMark isChecked={isChecked} />}
      trailing={null}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}

const useStyles = createStyles(palette => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: palette.borderStrong,
  },
  checkedBox: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
