import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Connector, ConnectorFamily } from '@/lib/catalog/catalog';

interface BreadcrumbProps {
  families: readonly ConnectorFamily[];
  /** The current step. Without it, the last family is. */
  connector?: Connector;
  onOpenFamily(familyId: string | null): void;
}

export function Breadcrumb({ families, connector, onOpenFamily }: BreadcrumbProps): ReactElement {
  const links = [{ id: null, name: 'Families' }, ...(connector ? families : families.slice(0, -1))];
  return (
    <HStack role="navigation" aria-label="Breadcrumb" gap="none" wrap>
      {links.map(({ id, name }) => (
        <Touchable key={id} onPress={() => onOpenFamily(id)} style={styles.link}>
          <Text variant="control" color="accent">
            {name}
          </Text>
          <Icon icon={ChevronRight} size={16} />
        </Touchable>
      ))}
      <Text variant="control" style={styles.current}>
        {(connector ?? families.at(-1))?.name}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%', paddingRight: 6 },
  current: { paddingVertical: 6 },
});
