import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SearchBar } from '@/components/ui/SearchBar';
import { VStack } from '@/components/ui/Stack';
import { useCatalog } from '@/hooks/useCatalog';
import type { Connector, Gender } from '@/lib/catalog/catalog';
import { listFamilySteps } from '@/lib/catalog/families';
import { AddConnectorButton } from './AddConnectorButton';
import { Breadcrumb } from './connectorBrowser/Breadcrumb';
import { FamilyStep } from './connectorBrowser/FamilyStep';
import { GenderStep } from './connectorBrowser/GenderStep';
import { SearchResults } from './connectorBrowser/SearchResults';

export interface ConnectorChoice {
  connectorId: string | null;
  /** It is 'none' until the user chooses, for a connector that has two. */
  gender: Gender;
}

interface ConnectorBrowserProps {
  value: ConnectorChoice;
  onChange(value: ConnectorChoice): void;
  /** Shown between the search bar and the families, such as "Used in this project". */
  shortcuts?: ReactNode;
  /** Offers Ferrule among the results of a search such as "bootlace". */
  onChooseFerrule?(): void;
  /** Called when another step replaces the content, so that the parent can scroll to the top. */
  onStepChange?(): void;
}

/** The drill-down from family to connector to gender. Its parent does the scrolling. */
export function ConnectorBrowser({
  value,
  onChange,
  shortcuts,
  onChooseFerrule,
  onStepChange,
}: ConnectorBrowserProps): ReactElement {
  const catalog = useCatalog();
  const [openFamilyId, setOpenFamilyId] = useState<string | null>(null);
  const [query, setQuery] = useState('');
  const connector = catalog.connectors.findById(value.connectorId);

  function openFamily(familyId: string | null): void {
    setOpenFamilyId(familyId);
    setQuery('');
    if (connector) onChange({ connectorId: null, gender: 'none' });
    onStepChange?.();
  }

  function chooseConnector({ id, genders }: Connector): void {
    const [onlyGender = 'none'] = genders.length === 1 ? genders : [];
    Keyboard.dismiss();
    onChange({ connectorId: id, gender: onlyGender });
    onStepChange?.();
  }

  if (connector) {
    return (
      <VStack gap="xs">
        <Breadcrumb
          families={listFamilySteps(connector.familyId, catalog)}
          connector={connector}
          onOpenFamily={openFamily}
        />
        <GenderStep
          connector={connector}
          gender={value.gender}
          onChange={(gender) => onChange({ connectorId: connector.id, gender })}
        />
      </VStack>
    );
  }

  const searchText = query.trim();
  return (
    <VStack>
      {openFamilyId ? (
        <Breadcrumb families={listFamilySteps(openFamilyId, catalog)} onOpenFamily={openFamily} />
      ) : (
        <SearchBar
          query={query}
          placeholder="Search: Phoenix, DB9, NL4…"
          onChangeQuery={setQuery}
        />
      )}
      {openFamilyId || searchText ? null : shortcuts}
      {searchText ? (
        <SearchResults
          query={searchText}
          onChoose={chooseConnector}
          onChooseFerrule={onChooseFerrule}
        />
      ) : (
        <FamilyStep familyId={openFamilyId} onOpenFamily={openFamily} onChoose={chooseConnector} />
      )}
      <AddConnectorButton
        familyId={openFamilyId}
        initialName={searchText}
        onAdded={chooseConnector}
      />
    </VStack>
  );
}
