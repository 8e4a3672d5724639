import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/hooks/useTheme';
import { MAX_CONTENT_WIDTH, RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { Footer } from '../screen/Footer';
import { OverlayHost } from './OverlayHost';
import { SheetHeader } from './SheetHeader';

interface PanelProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A tall surface that looks like a sheet but has no gestures. Put it in an `Overlay` or a modal route. */
export function Panel({ title, onClose, footer, children }: PanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.panel, { marginTop: insets.top + TOUCH_TARGET }]}
    >
      <SheetHeader title={title} onClose={onClose} />
      <View style={[styles.body, !footer && { paddingBottom: insets.bottom }]}>
        {children}
        <OverlayHost toastOffset={footer ? 0 : insets.bottom} />
      </View>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  body: { flex: 1 },
}));
