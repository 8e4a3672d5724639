import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '../IconButton';
import { ListBody } from './ListBody';
import type { ListBodyProps } from './ListBody';
import { Screen } from './Screen';
import type { ScreenProps } from './Screen';

interface ListScreenProps<Item> extends Omit<ScreenProps, 'children'>, ListBodyProps<Item> {
  /** The header's plus button. */
  addAction?: { label: string; onPress(): void };
}

export function ListScreen<Item extends { id: string }>({
  title,
  subtitle,
  leading,
  actions,
  footer,
  addAction,
  ...bodyProps
}: ListScreenProps<Item>): ReactElement {
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      leading={leading}
      footer={footer}
      actions={
        <>
          {actions}
          {addAction ? <IconButton icon={Plus} {...addAction} /> : null}
        </>
      }
    >
      <ListBody {...bodyProps} />
    </Screen>
  );
}
