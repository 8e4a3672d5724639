import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/hooks/useTheme';
import type { FatItem, Result } from '@/lib/fat/fat';
import { RECORDED_RESULTS, RESULT_LABELS } from '@/lib/fat/results';
import { RADIUS } from '@/theme/metrics';
import { RESULT_COLORS } from './resultColors';

interface ResultButtonsProps {
  item: FatItem;
  /** Also called for the selected result. */
  onPress(result: Result): void;
}

export function ResultButtons({ item, onPress }: ResultButtonsProps): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={item.text} style={styles.group}>
      {RECORDED_RESULTS.map((result) => {
        const isSelected = item.result === result;
        const backgroundColor = colors[isSelected ? RESULT_COLORS[result] : 'well'];
        return (
          <Touchable
            key={result}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onPress(result)}
            style={styles.button}
          >
            <View style={[styles.pill, { backgroundColor }]}>
              <Text variant="control" color={isSelected ? 'page' : 'ink'} align="center">
                {RESULT_LABELS[result].action}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, flexDirection: 'row', gap: 6, maxWidth: 360 },
  button: { flex: 1 },
  pill: { justifyContent: 'center', minHeight: 38, borderRadius: RADIUS.pill },
});
