import { useState } from 'react';
import type { ReactElement } from 'react';
import { RoomPicker } from '@/components/rooms/RoomPicker';
import { Overlay } from '@/components/ui/overlays/Overlay';
import type { CloseOverlay } from '@/components/ui/overlays/Overlay';
import { useCopyRooms } from '@/hooks/cables/useCopyRooms';
import type { Cable } from '@/lib/cables/cable';
import { CopyPreview } from './CopyPreview';
import { CopyTargets } from './CopyTargets';

interface CopyToRoomsProps {
  cables: readonly Cable[];
  onCopied(): void;
  onClosed(): void;
}

/** Copies cables in two steps: choosing the rooms, then checking the new labels. */
export function CopyToRooms({ cables, onCopied, onClosed }: CopyToRoomsProps): ReactElement {
  const copyRooms = useCopyRooms(cables);
  const [step, setStep] = useState<'targets' | 'addRooms' | 'preview'>('targets');
  const showTargets = (): void => setStep('targets');

  function selectAddedRoom(roomId: string | null): void {
    if (roomId) copyRooms.setTargetIds([...copyRooms.targetIds, roomId]);
    showTargets();
  }

  function renderStep(close: CloseOverlay): ReactElement {
    switch (step) {
      case 'targets':
        return (
          <CopyTargets
            {...copyRooms}
            onAddRooms={() => setStep('addRooms')}
            onNext={() => setStep('preview')}
            onClose={close}
          />
        );
      case 'addRooms':
        return (
          <RoomPicker
            title="Add rooms"
            roomId={null}
            onPick={selectAddedRoom}
            onClose={showTargets}
          />
        );
      case 'preview':
        return (
          <CopyPreview
            request={copyRooms.request}
            onBack={showTargets}
            onCopied={() => close(onCopied)}
            onClose={close}
          />
        );
    }
  }

  return (
    <Overlay title="Copy to rooms" onClosed={onClosed}>
      {renderStep}
    </Overlay>
  );
}
