import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { ConnectorArt } from '@/components/art/ConnectorArt';
import { FormStepperField } from '@/components/forms/FormFields';
import type { FieldBinding } from '@/components/forms/FormFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { describeConnector } from '@/lib/catalog/wording';
import { listValidConnectors } from '@/lib/endpoints/endpointForm';
import type { EndpointFormValues } from '@/lib/endpoints/endpointForm';
import { FACE_COUNT_LIMITS } from '@/lib/endpoints/recordRules';
import { ConnectorPanel } from './ConnectorPanel';
import { PlateDrawing } from './PlateDrawing';

type PlateFieldsProps = Pick<FieldBinding<EndpointFormValues>, 'control'>;

function PlatePreview({ control }: PlateFieldsProps): ReactElement {
  const [kind, typedConnectors] = useWatch({ control, name: ['kind', 'pickedConnectors'] });
  return (
    <VStack align="center">
      <PlateDrawing
        kind={kind}
        pickedConnectors={listValidConnectors(typedConnectors)}
        scale={1.3}
      />
    </VStack>
  );
}

/** An endpoint's connectors and their counts, under a drawing that follows them. */
export function PlateFields({ control }: PlateFieldsProps): ReactElement {
  const catalog = useCatalog();
  const { fields, append, remove } = useFieldArray({ control, name: 'pickedConnectors' });
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Card gap="md">
      <PlatePreview control={control} />
      {fields.map(({ id, connectorId, gender }, index) => {
        const connector = catalog.connectors.getById(connectorId);
        const name = describeConnector(connector, gender);
        return (
          <VStack key={id} gap="xs">
            <Text variant="label">{name}</Text>
            <HStack>
              <ConnectorArt artKey={connector.artKey} gender={gender} view="face" />
              <VStack grow>
                <FormStepperField
                  control={control}
                  name={`pickedConnectors.${index}.count`}
                  label={`${name} count`}
                  isLabelHidden
                  {...FACE_COUNT_LIMITS}
                />
              </VStack>
              <IconButton
                icon={Trash2}
                label={`Remove ${name}`}
                size={20}
                color="quiet"
                onPress={() => remove(index)}
              />
            </HStack>
          </VStack>
        );
      })}
      <Button
        label="Add connector"
        icon={Plus}
        variant="secondary"
        onPress={() => setIsPicking(true)}
      />
      {isPicking ? (
        <Overlay title="Connector" onClosed={() => setIsPicking(false)}>
          {(close) => (
            <ConnectorPanel
              onPick={(connectorId, gender) =>
                close(() => append({ connectorId, gender, count: '1' }, { shouldFocus: false }))
              }
              onClose={close}
            />
          )}
        </Overlay>
      ) : null}
    </Card>
  );
}
