import { noop } from 'es-toolkit';
import { createContext, use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { IsOnCardContext } from '../surface';

/** Closes the overlay, then calls `afterClose`. iOS drops a modal that opens while another closes. */
export type CloseOverlay = (afterClose?: () => void) => void;

export interface OverlayProps {
  title: string;
  /** Called once the overlay has gone. Unmount it here. */
  onClosed(): void;
  children(close: CloseOverlay): ReactNode;
}

type DismissGuard = (dismiss: () => void) => void;

const DismissGuardRefContext = createContext<Ref<DismissGuard>>(null);
const SetIsCoveredContext = createContext<(isCovered: boolean) => void>(noop);

/** Lets an overlay's content decide whether a tap on the scrim, or Android's Back, dismisses it. */
export function useDismissGuard(guard: DismissGuard): void {
  useImperativeHandle(use(DismissGuardRefContext), () => guard);
}

/** The modal layer under sheets, panels and dialogs. It is open for as long as it is mounted. */
export function Overlay({ title, onClosed, children }: OverlayProps): ReactElement {
  const colors = useColors();
  const [closing, setClosing] = useState<{ afterClose?: () => void }>();
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(SetIsCoveredContext);
  const dismissGuardRef = useRef<DismissGuard>(null);

  useEffect(() => Keyboard.dismiss(), []);

  // An overlay that this one covers is hidden from screen readers.
  useEffect(() => {
    setIsParentCovered(true);
    return () => setIsParentCovered(false);
  }, [setIsParentCovered]);

  const finishClosing: CloseOverlay = (afterClose) => {
    onClosed();
    afterClose?.();
  };
  // Only iOS dismisses a modal asynchronously, and only iOS reports when it has.
  const close: CloseOverlay =
    Platform.OS === 'ios' ? (afterClose) => setClosing({ afterClose }) : finishClosing;

  function requestDismiss(): void {
    if (dismissGuardRef.current) dismissGuardRef.current(() => close());
    else close();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      aria-hidden={isCovered}
      visible={!closing}
      onRequestClose={requestDismiss}
      onDismiss={() => finishClosing(closing?.afterClose)}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={requestDismiss}
        style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
      />
      <DismissGuardRefContext value={dismissGuardRef}>
        <SetIsCoveredContext value={setIsCovered}>
          <IsOnCardContext value={false}>{children(close)}</IsOnCardContext>
        </SetIsCoveredContext>
      </DismissGuardRefContext>
    </Modal>
  );
}

const styles = StyleSheet.create({ scrim: { outlineWidth: 0, outlineStyle: 'solid' } });
