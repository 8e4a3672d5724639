import Shapes from 'lucide-react-native/icons/shapes';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ConnectorArt } from '@/components/art/ConnectorArt';
import { useFieldState } from '@/components/forms/FormFields';
import type { FieldBinding } from '@/components/forms/FormFields';
import { IconDrawing } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionRow';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { Panel } from '@/components/ui/overlays/Panel';
import { PickerField } from '@/components/ui/PickerField';
import { ListBody } from '@/components/ui/screen/ListBody';
import { useCatalog } from '@/hooks/useCatalog';
import { searchConnectors } from '@/lib/catalog/search';

const LABEL = 'Drawing';

/** Lists the built-in connectors, which name the drawings that exist. */
function ArtList({
  artKey,
  onPick,
}: {
  artKey: string;
  onPick(artKey: string): void;
}): ReactElement {
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  return (
    <ListBody
      search={{ query, onChangeQuery: setQuery, placeholder: 'Search drawings' }}
      items={searchConnectors(query, catalog).filter((connector) => connector.builtIn)}
      rowGap={0}
      renderItem={(connector) => (
        <OptionRow
          label={connector.name}
          leading={<ConnectorArt artKey={connector.artKey} gender={connector.genders[0]} />}
          isSelected={connector.artKey === artKey}
          onPress={() => onPick(connector.artKey)}
        />
      )}
      emptyState={{
        drawing: <IconDrawing icon={Shapes} />,
        title: 'No drawings',
        message: 'Try another name.',
      }}
    />
  );
}

interface ArtFieldProps {
  value: string;
  error: string | undefined;
  onChange(artKey: string): void;
}

function ArtField({ value: artKey, error, onChange }: ArtFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const source = useCatalog().connectors.all.find(
    (connector) => connector.builtIn && connector.artKey === artKey,
  );
  return (
    <>
      <PickerField
        label={LABEL}
        valueText={source?.name}
        placeholder="Choose the nearest"
        leading={source && <ConnectorArt artKey={artKey} gender={source.genders[0]} width={72} />}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Overlay title={LABEL} onClosed={() => setIsOpen(false)}>
          {(close) => (
            <Panel title={LABEL} onClose={close}>
              <ArtList artKey={artKey} onPick={(pickedKey) => close(() => onChange(pickedKey))} />
            </Panel>
          )}
        </Overlay>
      ) : null}
    </>
  );
}

export function FormArtField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): ReactElement {
  return <ArtField {...useFieldState(binding)} />;
}
