import Cable from 'lucide-react-native/icons/cable';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconDrawing } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionRow';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { Panel } from '@/components/ui/overlays/Panel';
import { ListBody } from '@/components/ui/screen/ListBody';
import { SearchBar } from '@/components/ui/SearchBar';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { HStack } from '@/components/ui/Stack';
import { useCatalog } from '@/hooks/useCatalog';
import { listCableChoices } from '@/lib/cables/cableChoices';
import type { CableSpec } from '@/lib/catalog/catalog';
import { AddCableButton } from './AddCableButton';

interface CablePickerProps {
  /** The current choice, which is shown as selected. */
  cableSpecId?: string | null;
  /** Opens on this type's cables instead of on the types. */
  initialTypeId?: string | null;
  onPick(spec: CableSpec): void;
  onClosed(): void;
}

/** Picks a cable type and then one of its cables. Search covers every type. Open while mounted. */
export function CablePicker({
  cableSpecId = null,
  initialTypeId = null,
  onPick,
  onClosed,
}: CablePickerProps): ReactElement {
  const catalog = useCatalog();
  const [typeId, setTypeId] = useState(initialTypeId);
  const [query, setQuery] = useState('');
  const selectedSpec = catalog.cableSpecs.findById(cableSpecId);
  const isSearching = query.trim() !== '';
  const title = isSearching
    ? 'All cables'
    : (catalog.cableTypes.findById(typeId)?.name ?? 'Cable type');

  return (
    <Overlay title="Choose a cable" onClosed={onClosed}>
      {(close) => (
        <Panel title={title} onClose={close}>
          <ListBody
            // A new list starts at its top.
            key={typeId}
            toolbar={
              <>
                <SearchBar
                  query={query}
                  onChangeQuery={setQuery}
                  placeholder="Search: 9451, Cat6, 12/2…"
                />
                {typeId && !isSearching ? (
                  <HStack>
                    <Button
                      variant="text"
                      icon={ChevronLeft}
                      label="Cable types"
                      onPress={() => setTypeId(null)}
                    />
                  </HStack>
                ) : null}
              </>
            }
            items={listCableChoices(catalog, typeId, query)}
            rowGap={0}
            listFooter={
              <AddCableButton
                cableTypeId={typeId}
                initialName={query.trim()}
                onAdded={(spec) => close(() => onPick(spec))}
              />
            }
            renderItem={({ id, heading, name, description, spec }) => (
              <>
                {heading ? <SectionHeading title={heading} /> : null}
                <OptionRow
                  label={name}
                  description={description}
                  isSelected={id === (spec ? selectedSpec?.id : selectedSpec?.cableTypeId)}
                  onPress={() => (spec ? close(() => onPick(spec)) : setTypeId(id))}
                />
              </>
            )}
            emptyState={{
              drawing: <IconDrawing icon={Cable} />,
              title: isSearching ? 'Not in the catalogue' : 'No cables of this type yet',
              message: 'Add your own cable, and it is offered in every project.',
            }}
          />
        </Panel>
      )}
    </Overlay>
  );
}
