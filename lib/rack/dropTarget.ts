import type { Gear } from './gear';

/**
 * Returns the id of the item whose position `draggedId` takes after moving `offsetRu` rack units
 * (negative is up). It passes an item once it covers more than half of that item's height.
 */
export function findDropTargetId(
  gear: readonly Gear[],
  draggedId: string,
  offsetRu: number,
): string {
  const draggedIndex = gear.findIndex((item) => item.id === draggedId);
  const gearAhead =
    offsetRu < 0 ? gear.slice(0, draggedIndex).reverse() : gear.slice(draggedIndex + 1);
  let targetId = draggedId;
  let remainingRu = Math.abs(offsetRu);
  for (const item of gearAhead) {
    if (remainingRu <= item.ru / 2) break;
    targetId = item.id;
    remainingRu -= item.ru;
  }
  return targetId;
}
