import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { RowGroup } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { IconTile } from '../Tile';
import { Sheet } from './Sheet';

interface MenuItem {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface Props {
  title: string;
  /** A `false` item is left out, so items can be conditional. */
  items: readonly (MenuItem | false)[];
}

/** The "More" button and its sheet of actions. */
export function MenuButton({ title, items }: Props) {
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem) {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {items.map(
              item =>
                item && (
                  <ListRow
                    key={item.label}
                    title={item.label}
                    subtitle={item.description}
                    leading={<IconTile icon={item.icon} tone={item.isDestructive ? 'danger' : 'primary'} />}
                    trailing={null}
                    onPress={() => selectItem(item)}
                  />
                ),
            )}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
