import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { Menu } from '@/hooks/useOverlays';
import { Icon } from '../Icon';
import { OptionRow } from '../OptionRow';
import { Sheet } from './Sheet';

export function MenuView({ menu, onClosed }: { menu: Menu; onClosed(): void }): ReactElement {
  return (
    <Sheet title={menu.title} onClosed={onClosed}>
      {(close) =>
        compact(menu.items).map(({ label, icon, isDestructive, onPress }) => {
          const color = isDestructive ? 'danger' : 'ink';
          return (
            <OptionRow
              key={label}
              label={label}
              color={color}
              leading={<Icon icon={icon} color={color} />}
              onPress={() => close(onPress)}
            />
          );
        })
      }
    </Sheet>
  );
}
