import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormColourField } from '@/components/colours/ColourField';
import { FormTextField } from '@/components/forms/FormFields';
import { Button } from '@/components/ui/Button';
import { Card, CARD_PADDING } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { SelectSheet } from '@/components/ui/SelectField';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { StandardsForm } from '@/hooks/standards/useStandardsForm';
import { useCatalog } from '@/hooks/useCatalog';
import { JACKET_COLOURS } from '@/lib/cables/colours';
import { getCatalogPrefix } from '@/lib/cables/labelProposal';
import { buildFirstLabel, DEFAULT_LABEL_SCHEME } from '@/lib/cables/labelScheme';

interface CableTypeCardProps {
  control: StandardsForm['control'];
  index: number;
  cableTypeId: string;
  onRemove(): void;
}

function CableTypeCard({
  control,
  index,
  cableTypeId,
  onRemove,
}: CableTypeCardProps): ReactElement {
  const catalog = useCatalog();
  const { name } = catalog.cableTypes.getById(cableTypeId);
  const catalogPrefix = getCatalogPrefix(cableTypeId, catalog);
  const [scheme, prefix] = useWatch({
    control,
    name: ['labelScheme', `cableTypes.${index}.labelPrefix`],
  });
  return (
    <Card gap="none" style={styles.card}>
      <HStack style={styles.header}>
        <HStack grow wrap justify="space-between">
          <Text variant="strong">{name}</Text>
          <Text variant="monoSmall" color="quiet">
            {buildFirstLabel(scheme.trim() || DEFAULT_LABEL_SCHEME, prefix || catalogPrefix)}
          </Text>
        </HStack>
        <IconButton icon={X} label={`Remove ${name}`} size={18} color="quiet" onPress={onRemove} />
      </HStack>
      <Columns minColumnWidth={120}>
        <FormTextField
          control={control}
          name={`cableTypes.${index}.labelPrefix`}
          label="Label prefix"
          keyboard="code"
          isMonospace
          placeholder={catalogPrefix}
        />
        <FormColourField
          control={control}
          name={`cableTypes.${index}.jacketColour`}
          label="Jacket colour"
          colours={JACKET_COLOURS}
          isOptional
        />
      </Columns>
    </Card>
  );
}

export function CableTypeStandards({ form: { control } }: { form: StandardsForm }): ReactElement {
  const catalog = useCatalog();
  const { fields, append, remove } = useFieldArray({ control, name: 'cableTypes' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = catalog.cableTypes.all
    .filter(({ id }) => !fields.some(({ cableTypeId }) => cableTypeId === id))
    .map(({ id, name }) => ({ value: id, label: name }));

  function addCableType(cableTypeId: string): void {
    const labelPrefix = getCatalogPrefix(cableTypeId, catalog);
    append({ cableTypeId, labelPrefix, jacketColour: null }, { shouldFocus: false });
  }

  return (
    <>
      {fields.map(({ id, cableTypeId }, index) => (
        <CableTypeCard
          key={id}
          control={control}
          index={index}
          cableTypeId={cableTypeId}
          onRemove={() => remove(index)}
        />
      ))}
      {options.length > 0 ? (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add cable type"
          onPress={() => setIsSheetOpen(true)}
        />
      ) : null}
      {isSheetOpen ? (
        <SelectSheet
          title="Cable type"
          options={options}
          value={null}
          onChange={addCableType}
          onClosed={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  header: { marginRight: -CARD_PADDING },
});
