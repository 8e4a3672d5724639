import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { SPACING } from '@/theme/metrics';

const SPINNER_DELAY_MS = 400;

/** A loading state that appears only when loading is slow, so that a fast load does not flash. */
export function DelayedSpinner(): ReactElement | null {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.xxl } });
