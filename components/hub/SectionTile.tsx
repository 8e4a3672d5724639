import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProjectSelector } from '@/hooks/useProject';
import type { ProjectData } from '@/lib/db/tables';
import { joinDetails } from '@/lib/text/phrases';
import { SPACING } from '@/theme/metrics';

export interface HubSection {
  title: string;
  icon: LucideIcon;
  path: string;
  getCount(data: ProjectData): number | string;
  /** Names a problem in the section, such as "2 failed". */
  getAlert?(data: ProjectData): string | null;
}

export function SectionTile({ title, icon, path, getCount, getAlert }: HubSection): ReactElement {
  const openScreen = useOpenProjectScreen();
  const count = useProjectSelector(getCount);
  const alert = useProjectSelector((data) => getAlert?.(data));
  return (
    <Card
      accessibleName={joinDetails(`${title} ${count}`, alert)}
      onPress={() => openScreen(path)}
      gap="xs"
      style={styles.tile}
    >
      <HStack gap="xxs" justify="space-between" wrap>
        <Icon icon={icon} color="accent" />
        <Text variant="total">{count}</Text>
      </HStack>
      <HStack gap="xxs" justify="space-between" wrap>
        <Text variant="medium">{title}</Text>
        {alert ? (
          <Text variant="badge" color="danger">
            {alert}
          </Text>
        ) : null}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, paddingHorizontal: SPACING.md } });
