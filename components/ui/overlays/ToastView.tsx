import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOverlays, useOverlayStore } from '@/hooks/useOverlays';
import type { Toast } from '@/hooks/useOverlays';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function ToastView({ toast, offset }: { toast: Toast; offset: number }): ReactElement {
  const styles = useStyles();
  const store = useOverlayStore();
  const { showToast } = useOverlays();
  const { message, isError, action } = toast;

  function runAction(): void {
    // A second tap can arrive before the toast unmounts.
    if (store.getState().toast !== toast) return;
    store.setState({ toast: null });
    action?.onPress();
  }

  return (
    <View style={[styles.anchor, { bottom: offset + SPACING.sm }]}>
      <View role={isError ? 'alert' : 'status'} style={styles.toast}>
        {isError ? <Icon icon={CircleAlert} color="dangerTint" /> : null}
        <Text color="page" grow style={styles.message}>
          {message}
        </Text>
        {action ? (
          <Touchable onPress={runAction}>
            <Text variant="strong" color="accentTint" align="center">
              {action.label}
            </Text>
          </Touchable>
        ) : null}
        <IconButton
          icon={X}
          label="Dismiss message"
          size={18}
          color="page"
          onPress={() => showToast(null)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.ink,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { padding: SPACING.sm },
}));
