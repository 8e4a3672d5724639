import type { ComponentProps, ReactElement } from 'react';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { CatalogItem } from '@/lib/catalog/listItems';
import { CatalogRow } from './CatalogRow';
import type { EntryActions } from './useEntryActions';

interface CatalogListScreenProps extends Omit<
  ComponentProps<typeof ListScreen<CatalogItem>>,
  'renderItem'
> {
  entryActions: EntryActions;
}

const LIST_PROPS = { getItemType: (item: CatalogItem) => item.kind };

export function CatalogListScreen({
  entryActions,
  ...screenProps
}: CatalogListScreenProps): ReactElement {
  return (
    <>
      <ListScreen
        {...screenProps}
        listProps={LIST_PROPS}
        renderItem={(item) =>
          item.kind === 'heading' ? (
            <SectionHeading title={item.title} />
          ) : (
            <CatalogRow item={item} actions={entryActions} />
          )
        }
      />
      {entryActions.overlay}
    </>
  );
}
