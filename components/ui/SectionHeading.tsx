import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { HStack } from './Stack';
import { Text } from './Text';

/** Names the group of cards or rows below it. */
export function SectionHeading({ title, value }: { title: string; value?: string }): ReactElement {
  return (
    <HStack style={styles.heading}>
      <Text role="heading" variant="label" color="quiet" grow>
        {title}
      </Text>
      {value ? (
        <Text variant="caption" color="quiet">
          {value}
        </Text>
      ) : null}
    </HStack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xxs },
});
