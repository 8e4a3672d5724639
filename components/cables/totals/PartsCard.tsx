import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Flame from 'lucide-react-native/icons/flame';
import Plug from 'lucide-react-native/icons/plug';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { Text } from '@/components/ui/Text';
import type { PartsSection } from '@/lib/totals/partsLine';
import { SPACING } from '@/theme/metrics';
import { PartsRow } from './PartsRow';

const SECTION_ICONS: Record<PartsSection['id'], LucideIcon> = {
  cable: Scissors,
  connectors: Plug,
  ferrules: Cylinder,
  heatshrink: Flame,
  collars: CircleDot,
  bought: ShoppingCart,
};

export const PartsCard = memo(function PartsCard({ section }: { section: PartsSection }) {
  const { id, title, total, lines } = section;
  return (
    <Card style={styles.card}>
      <CardHeading icon={SECTION_ICONS[id]} title={title}>
        <Text variant="total" color="quiet">
          {total}
        </Text>
      </CardHeading>
      <View role="list" aria-label={title}>
        {lines.map((line) => (
          <PartsRow key={line.id} line={line} />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { paddingBottom: SPACING.xs } });
