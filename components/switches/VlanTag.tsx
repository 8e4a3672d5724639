import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { VLAN_INK } from '@/lib/switches/vlans';
import { RADIUS, SPACING } from '@/theme/metrics';

export function VlanTag({
  vlan,
  colour,
}: {
  vlan: number;
  colour: string | undefined;
}): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: colour }]}>
      <Text variant="badge" style={styles.text}>{`VLAN ${vlan}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.card },
  text: { color: VLAN_INK },
});
