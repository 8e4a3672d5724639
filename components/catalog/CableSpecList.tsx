import { partition } from 'es-toolkit';
import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement, ReactNode } from 'react';
import { IconDrawing } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionRow';
import { ListBody } from '@/components/ui/screen/ListBody';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCatalog } from '@/hooks/useCatalog';
import type { CableSpec, Catalog } from '@/lib/catalog/catalog';
import { searchCableSpecs } from '@/lib/catalog/search';
import { describeCableFigures } from '@/lib/catalog/wording';
import { joinDetails } from '@/lib/text/phrases';

interface CableSpecListProps {
  cableTypeId: string | null;
  /** Unless it is empty, the list shows its matches in every type. */
  query: string;
  selectedId: string | null;
  footer: ReactNode;
  onPick(spec: CableSpec): void;
}

/** Generic constructions come before part numbers. */
function listSpecsOfType(catalog: Catalog, cableTypeId: string | null): CableSpec[] {
  const specs = catalog.cableSpecs.all.filter((spec) => spec.cableTypeId === cableTypeId);
  return partition(specs, (spec) => spec.isGeneric).flat();
}

export function CableSpecList({
  cableTypeId,
  query,
  selectedId,
  footer,
  onPick,
}: CableSpecListProps): ReactElement {
  const catalog = useCatalog();
  const specs = query ? searchCableSpecs(query, catalog) : listSpecsOfType(catalog, cableTypeId);

  function renderSpec(spec: CableSpec, index: number): ReactElement {
    const startsGroup = !query && spec.isGeneric !== specs[index - 1]?.isGeneric;
    const typeName = query ? catalog.cableTypes.getById(spec.cableTypeId).name : null;
    return (
      <>
        {startsGroup ? (
          <SectionHeading title={spec.isGeneric ? 'By construction' : 'By part number'} />
        ) : null}
        <OptionRow
          label={spec.name}
          description={joinDetails(typeName, describeCableFigures(spec))}
          isSelected={spec.id === selectedId}
          onPress={() => onPick(spec)}
        />
      </>
    );
  }

  return (
    <ListBody
      items={specs}
      rowGap={0}
      renderItem={renderSpec}
      listFooter={footer}
      emptyState={{
        drawing: <IconDrawing icon={Cable} />,
        title: query ? 'Not in the catalogue' : 'No cables of this type yet',
        message: 'Add your own cable, and it is offered in every project.',
      }}
    />
  );
}
