import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Grid } from '@/components/ui/Grid';
import { IconButton } from '@/components/ui/IconButton';
import { OptionTile } from '@/components/ui/OptionTile';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { Panel } from '@/components/ui/overlays/Panel';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { SearchBar } from '@/components/ui/SearchBar';
import { HStack, VStack } from '@/components/ui/Stack';
import { useCatalog } from '@/hooks/useCatalog';
import { getTypeCrossSection } from '@/lib/art/crossSections';
import type { CableSpec } from '@/lib/catalog/catalog';
import { SPACING } from '@/theme/metrics';
import { AddCableButton } from './AddCableButton';
import { CableSpecList } from './CableSpecList';
import { CrossSectionArt } from './CrossSectionArt';

/** Any narrower, and a tile breaks "Microphone" across two lines. */
const THREE_COLUMN_MIN_WIDTH = 360;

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
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const columnCount = useWindowDimensions().width < THREE_COLUMN_MIN_WIDTH ? 2 : 3;
  const title = query ? 'All cables' : (catalog.cableTypes.findById(typeId)?.name ?? 'Cable type');

  function renderStep(pickSpec: (spec: CableSpec) => void): ReactElement {
    const addButton = (
      <AddCableButton cableTypeId={typeId} initialName={query} onAdded={pickSpec} />
    );
    if (typeId || query) {
      return (
        <CableSpecList
          cableTypeId={typeId}
          query={query}
          selectedId={cableSpecId}
          footer={addButton}
          onPick={pickSpec}
        />
      );
    }
    return (
      <ScrollBody>
        <Grid columnCount={columnCount}>
          {catalog.cableTypes.all.map(({ id, name }) => (
            <OptionTile
              key={id}
              label={name}

              onPress={() => setTypeId(id)}
            >
              <CrossSectionArt {...getTypeCrossSection(id)} size={52} />
            </OptionTile>
          ))}
        </Grid>
        {addButton}
      </ScrollBody>
    );
  }

  return (
    <Overlay title="Choose a cable" onClosed={onClosed}>
      {(close) => (
        <Panel title={title} onClose={close}>
          <HStack gap="none" style={styles.toolbar}>
            {typeId && !query ? (
              <IconButton
                icon={ChevronLeft}
                label="Cable types"
                onPress={() => setTypeId(null)}
                style={styles.backButton}
              />
            ) : null}
            <VStack grow>
              <SearchBar
                query={searchText}
                onChangeQuery={setSearchText}
                placeholder="Search: 9451, Cat6, 12/2…"
              />
            </VStack>
          </HStack>
          {renderStep((spec) => close(() => onPick(spec)))}
        </Panel>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  backButton: { marginLeft: -SPACING.md },
});
