import { useState } from 'react';
import { Platform } from 'react-native';
import type { ModalProps } from 'react-native';

/** Closes the overlay, then calls `afterClose`. iOS drops a modal that opens while another closes. */
export type CloseOverlay = (afterClose?: () => void) => void;

interface ModalDismissal {
  close: CloseOverlay;
  modalProps: Pick<ModalProps, 'visible' | 'onShow' | 'onDismiss'>;
}

/** Calls `onClosed` once the modal has gone. Only iOS presents and dismisses one asynchronously. */
export function useModalDismissal(isCovered: boolean, onClosed: () => void): ModalDismissal {
  const [isPresented, setIsPresented] = useState(false);
  const [closeRequest, setCloseRequest] = useState<{ afterClose?: () => void }>();

  const finishClosing: CloseOverlay = (afterClose) => {
    onClosed();
    afterClose?.();
  };
  if (Platform.OS !== 'ios') return { close: finishClosing, modalProps: { visible: true } };

  // A modal dismissed during its presentation, or under another modal, stays and blocks all touches.
  const canDismiss = isPresented && !isCovered;
  return {
    close: (afterClose) => setCloseRequest((firstRequest) => firstRequest ?? { afterClose }),
    modalProps: {
      visible: !(closeRequest && canDismiss),
      onShow: () => setIsPresented(true),
      onDismiss() {
        // The modal stays mounted when `afterClose` reopens it, as when one menu opens another.
        setIsPresented(false);
        setCloseRequest(undefined);
        finishClosing(closeRequest?.afterClose);
      },
    },
  };
}
