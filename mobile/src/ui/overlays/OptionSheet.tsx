import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { RowGroup } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Shown above the options. */
  header?: ReactNode;
  /** Shown below the options. */
  children?: ReactNode;
}

/** Picks one value, then closes. */
export function OptionSheet<Value>({ title, options, value, onChange, onClose, header, children }: Props<Value>) {
  function selectOption(option: Option<Value>) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {header}
      {options.length > 0 && (
        <RowGroup>
          {options.map(option => (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              trailing={option.value === value && <Icon icon={Check} color="primary" />}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      )}
      {children}
    </Sheet>
  );
}
