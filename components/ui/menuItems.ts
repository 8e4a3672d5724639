// The items that row menus share, so that each has one label and one icon everywhere.
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { MenuItem } from '@/hooks/useOverlays';

export function createEditItem(onPress: () => void): MenuItem {
  return { label: 'Edit', icon: Pencil, onPress };
}

export function createDuplicateItem(onPress: () => void): MenuItem {
  return { label: 'Duplicate', icon: Copy, onPress };
}

export function createDeleteItem(onPress: () => void): MenuItem {
  return { label: 'Delete', icon: Trash2, isDestructive: true, onPress };
}
