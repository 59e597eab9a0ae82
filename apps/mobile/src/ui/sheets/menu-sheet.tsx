import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { ListRow } from '../display/list-row';
import { Icon, type IconComponent } from '../primitives/icon';
import { BottomSheet } from './bottom-sheet';

export interface MenuItem {
  icon: IconComponent;
  label: string;
  description?: string;
  /** Shows a lock. The action itself asks for the approval, or denies access. */
  isLocked?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** An entry of false is left out. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

/** Closes when an item is pressed. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <BottomSheet layout="rows" title={title} onClose={onClose}>
      {items
        .filter((item) => item !== false)
        .map(({ icon, label, description, isLocked, onPress }) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            subtitle={description}
            trailing={isLocked && <Icon icon={LockKeyhole} size={18} color="onSurfaceVariant" />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
    </BottomSheet>
  );
}
