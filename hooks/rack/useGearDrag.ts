import { selectionAsync } from 'expo-haptics';
import { useEffect, useMemo, useState } from 'react';
import { reorderRows } from '@/lib/projects/childRows';
import { findDropTargetId } from '@/lib/rack/dropTarget';
import type { Gear } from '@/lib/rack/gear';

/** `offsetRu` is the distance from where the drag started, in rack units. */
export interface GearDragHandlers {
  onDrag(gear: Gear, offsetRu: number): void;
  onDrop(gear: Gear, offsetRu: number): void;
}

interface GearDrag {
  /** The gear in the order that dropping now would store. */
  displayedGear: readonly Gear[];
  draggedId: string | undefined;
  dragHandlers: GearDragHandlers;
}

interface DragState {
  draggedId: string;
  targetId: string;
  reorderedGear: readonly Gear[];
}

/** The state of a drag in the elevation. The dragged item snaps from one position to the next. */
export function useGearDrag(
  mountedGear: readonly Gear[],
  moveGear: (gear: Gear, targetId: string) => Promise<unknown>,
): GearDrag {
  const [drag, setDrag] = useState<DragState>();
  const currentTargetId = drag?.targetId;

  useEffect(() => {
    if (currentTargetId) void selectionAsync();
  }, [currentTargetId]);

  const dragHandlers = useMemo<GearDragHandlers>(
    () => ({
      onDrag({ id: draggedId }, offsetRu) {
        const targetId = findDropTargetId(mountedGear, draggedId, offsetRu);
        setDrag((previous) =>
          previous?.targetId === targetId
            ? previous
            : { draggedId, targetId, reorderedGear: reorderRows(mountedGear, draggedId, targetId) },
        );
      },
      async onDrop(gear, offsetRu) {
        const targetId = findDropTargetId(mountedGear, gear.id, offsetRu);
        if (targetId !== gear.id) await moveGear(gear, targetId);
        setDrag(undefined);
      },
    }),
    [mountedGear, moveGear],
  );

  return {
    displayedGear: drag?.reorderedGear ?? mountedGear,
    draggedId: drag?.draggedId,
    dragHandlers,
  };
}
