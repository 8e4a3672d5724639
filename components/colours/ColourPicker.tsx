import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Overlay } from '@/components/ui/overlays/Overlay';
import type { CloseOverlay, OverlayProps } from '@/components/ui/overlays/Overlay';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { SPACING } from '@/theme/metrics';
import { ColourGrid } from './ColourGrid';
import type { ColourChoiceProps } from './ColourGrid';
import { ColourPanel } from './ColourPanel';

export interface ColourPickerProps extends ColourChoiceProps, Omit<OverlayProps, 'children'> {
  /** Also accepts typed text, such as "Red and white". */
  allowsOwnText?: boolean;
}

/** Open for as long as it is mounted. */
export function ColourPicker({
  title,
  allowsOwnText,
  onChange,
  onClosed,
  ...choice
}: ColourPickerProps): ReactElement {
  const createChangeHandler = (close: CloseOverlay) => (colour: string | null) =>
    close(() => onChange(colour));
  return allowsOwnText ? (
    <Overlay title={title} onClosed={onClosed}>
      {(close) => (
        <ColourPanel
          {...choice}
          title={title}
          onChange={createChangeHandler(close)}
          onClose={() => close()}
        />
      )}
    </Overlay>
  ) : (
    <Sheet title={title} onClosed={onClosed}>
      {(close) => (
        <View style={styles.grid}>
          <ColourGrid {...choice} onChange={createChangeHandler(close)} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ grid: { paddingHorizontal: SPACING.sm } });
