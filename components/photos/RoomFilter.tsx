import { memo } from 'react';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { PhotoGroup } from '@/lib/photos/roomGroups';

/** A room id, null for the photos in no room, or undefined for every photo. */
export type RoomFilterValue = string | null | undefined;

interface FilterChipProps {
  label: string;
  value: RoomFilterValue;
  isSelected: boolean;
  onSelect(value: RoomFilterValue): void;
}

// Memoized, because each keystroke of a caption regroups the photos of up to 50 rooms.
const FilterChip = memo(function FilterChip({
  value,
  onSelect,
  ...chipProps
}: FilterChipProps): ReactElement {
  return <Chip {...chipProps} onPress={() => onSelect(value)} />;
});

interface RoomFilterProps {
  groups: readonly PhotoGroup[];
  value: RoomFilterValue;
  onChange(value: RoomFilterValue): void;
}

export function RoomFilter({ groups, value, onChange }: RoomFilterProps): ReactElement {
  return (
    <ChipRow>
      {[{ roomId: undefined, name: 'All' }, ...groups].map(({ roomId, name }) => (
        <FilterChip
          key={String(roomId)}
          label={name}
          value={roomId}
          isSelected={roomId === value}
          onSelect={onChange}
        />
      ))}
    </ChipRow>
  );
}
