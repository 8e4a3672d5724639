import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useEffect } from 'react';
import type { ReactElement, RefCallback } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import type { HostInstance } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

/** Receives the view of each error, so that a form can scroll to the first one. */
export const ErrorRefContext = createContext<RefCallback<HostInstance> | null>(null);

export interface FieldMessageProps {
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  const registerErrorView = use(ErrorRefContext);

  // iOS has no live regions, so VoiceOver would say nothing after a refused save.
  useEffect(() => {
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(error, { queue: true });
    }
  }, [error]);

  if (error) {
    return (
      <View
        ref={registerErrorView}
        role="alert"
        aria-live="polite"
        style={[styles.message, styles.error]}
      >
        <Icon icon={CircleAlert} size={14} color="danger" />
        <Text variant="caption" color="danger">
          {error}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text variant="caption" color="quiet" style={styles.message}>
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
