import CopyPlus from 'lucide-react-native/icons/copy-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useChildRowActions } from '@/components/projects/useChildRowActions';
import type { ChildRowConfig } from '@/components/projects/useChildRowActions';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { KIND_LABELS, listConnectorLines } from '@/lib/endpoints/endpoints';
import type { EndpointKind, EndpointWithConnectors } from '@/lib/endpoints/endpoints';
import { duplicateNamedRow } from '@/lib/projects/duplicateNamedRow';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { PlateDrawing } from './PlateDrawing';

const ENDPOINT_ROWS: ChildRowConfig<'endpoints'> = {
  table: 'endpoints',
  editorPath: 'endpoint',
  getName: (endpoint) => endpoint.name,
  duplicate: (transaction, endpoint) => duplicateNamedRow(transaction, 'endpoints', endpoint),
};

const KIND_TONES: Record<EndpointKind, Tone> = {
  plate: 'accent',
  input: 'good',
  device: 'neutral',
};

export const EndpointCard = memo(function EndpointCard(
  props: EndpointWithConnectors,
): ReactElement {
  const { endpoint, pickedConnectors } = props;
  const { openEditor, openMenu } = useChildRowActions(ENDPOINT_ROWS);
  const openScreen = useOpenProjectScreen();
  const copyItem = {
    label: 'Copy to other rooms',
    icon: CopyPlus,
    onPress: () => openScreen(`copy-endpoint/${endpoint.id}`),
  };
  const connectorText = listConnectorLines(props, useCatalog()).join('\n');
  return (
    <RowCard
      header={
        <>
          <Text variant="strong">{endpoint.name}</Text>
          <Badge label={KIND_LABELS[endpoint.kind]} tone={KIND_TONES[endpoint.kind]} />
        </>
      }
      onPress={() => openEditor(endpoint)}
      onOpenMenu={() => openMenu(endpoint, [copyItem])}
    >
      {endpoint.location ? (
        <HStack gap="xs">
          <Icon icon={MapPin} size={14} color="quiet" />
          <Text variant="caption" color="quiet">
            {endpoint.location}
          </Text>
        </HStack>
      ) : null}
      <HStack gap="md" wrap style={styles.connectors}>
        <PlateDrawing kind={endpoint.kind} pickedConnectors={pickedConnectors} />
        <Text variant="label" color={connectorText ? 'ink' : 'quiet'} style={styles.connectorText}>
          {connectorText || 'No connectors'}
        </Text>
      </HStack>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  connectors: { paddingTop: SPACING.xs },
  connectorText: { flexGrow: 1, flexBasis: 140 },
});
