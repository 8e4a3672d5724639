import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/hooks/useTheme';
import {
  MAX_CONTENT_WIDTH,
  MOTION_DURATION_MS,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '@/theme/metrics';
import { Overlay } from './Overlay';
import type { OverlayProps } from './Overlay';
import { SheetHeader } from './SheetHeader';

const ANIMATION = { duration: MOTION_DURATION_MS };

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().surface]} />;
}

/** A draggable sheet for a short choice. Text inputs and wheels need a `Panel` instead. */
export function Sheet({ title, onClosed, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
  return (
    <Overlay title={title} onClosed={onClosed}>
      {(close) => (
        <BottomSheet
          enablePanDownToClose
          onClose={() => close()}
          topInset={insets.top + TOUCH_TARGET}
          animationConfigs={ANIMATION}
          // By default the library announces the sheet, its handle and its background as sliders.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={SheetBackground}
          style={{ marginHorizontal }}
        >
          <BottomSheetScrollView stickyHeaderIndices={[0]}>
            <View style={styles.surface}>
              <SheetHeader title={title} onClose={close} />
            </View>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
              {children(close)}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      )}
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  content: { paddingHorizontal: SPACING.sm },
}));
