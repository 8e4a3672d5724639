import { pick } from 'es-toolkit';
import { NO_HEATSHRINK } from '@/lib/cables/cable';
import type { CableDesign, CableEnd, Heatshrink, EndKey } from '@/lib/cables/cable';
import type { ScheduleField } from './fields';
import type { ScheduleLayout } from './layout';

const HEATSHRINK_KEYS = Object.keys(NO_HEATSHRINK) as (keyof Heatshrink)[];

/** Updates `stored` from `imported`, keeping whatever the schedule has no column for. */
export function mergeDesign(
  stored: CableDesign,
  imported: CableDesign,
  { fields }: ScheduleLayout,
): CableDesign {
  const selectSource = (field: ScheduleField): CableDesign =>
    fields.includes(field) ? imported : stored;

  function mergeEnd(endKey: EndKey, heatshrinkField: ScheduleField): CableEnd {
    const end = selectSource(endKey)[endKey];
    // Without a column, heatshrink can still come from an answer given in the End Picker.
    const heatshrink = imported[endKey].hsEnabled ? imported : selectSource(heatshrinkField);
    return { ...end, ...pick(heatshrink[endKey], HEATSHRINK_KEYS) };
  }

  // A label range gives the quantity and the numbering without a column for either.
  const isRange = imported.numberEachPiece && !fields.includes('numberEachPiece');
  const { lengthEach } = selectSource('length');
  return {
    label: imported.label,
    cableSpecId: selectSource('cable').cableSpecId,
    quantity: isRange ? imported.quantity : selectSource('quantity').quantity,
    numberEachPiece: isRange || selectSource('numberEachPiece').numberEachPiece,
    lengthEach,
    estimated:
      lengthEach === stored.lengthEach ? selectSource('estimated').estimated : imported.estimated,
    endA: mergeEnd('endA', 'heatshrinkA'),
    endB: mergeEnd('endB', 'heatshrinkB'),
    jacketColour: selectSource('jacket').jacketColour,
    collar: selectSource('collar').collar,
    fromRoomId: selectSource('from').fromRoomId,
    toRoomId: selectSource('to').toRoomId,
    note: selectSource('note').note,
    bought: selectSource('bought').bought,
    throughVoid: selectSource('throughVoid').throughVoid,
    acceptedWarnings: selectSource('acceptedWarnings').acceptedWarnings,
  };
}
