import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Dialog } from '@/hooks/useOverlays';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';
import { Button } from '../Button';
import { Text } from '../Text';
import { Overlay } from './Overlay';

export function DialogView({
  dialog,
  onClosed,
}: {
  dialog: Dialog;
  onClosed(): void;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, message, actions, cancelLabel = 'Cancel' } = dialog;
  return (
    <Overlay title={title} onClosed={onClosed}>
      {(close) => (
        <View style={[styles.centered, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="quiet" style={styles.message}>
              {message}
            </Text>
            {actions.map(({ label, isDestructive, onPress }, index) => {
              const variant = index === 0 ? 'primary' : 'secondary';
              return (
                <Button
                  key={label}
                  label={label}
                  variant={isDestructive ? 'destructive' : variant}
                  onPress={() => close(onPress)}
                />
              );
            })}
            <Button label={cancelLabel} variant="secondary" onPress={close} />
          </ScrollView>
        </View>
      )}
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  centered: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderWidth: 1,
    borderColor: colors.well,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.sm },
}));
