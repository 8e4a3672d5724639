import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconDrawing } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionRow';
import { Panel } from '@/components/ui/overlays/Panel';
import { ListBody } from '@/components/ui/screen/ListBody';
import { TextField } from '@/components/ui/TextField';
import { useProject, useProjectRows } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import { ensureRooms, findRoomByName } from '@/lib/rooms/rooms';
import { MAX_SERIES_LENGTH, parseRoomSeries } from '@/lib/rooms/roomSeries';
import { createSearchMatcher } from '@/lib/text/search';

interface RoomPickerProps {
  title: string;
  roomId: string | null;
  onPick(roomId: string | null): void;
  onClose(): void;
}

/** The project's one list of rooms and places. Typing searches it, or adds to it. */
export function RoomPicker({ title, roomId, onPick, onClose }: RoomPickerProps): ReactElement {
  const project = useProject();
  const rooms = useProjectRows('rooms');
  const write = useWrite();
  const [text, setText] = useState('');
  const name = text.trim();
  const seriesNames = parseRoomSeries(name);
  const matchesText = createSearchMatcher(name);

  async function addAndPickRoom(): Promise<void> {
    let roomIds: string[] = [];
    const isSaved = await write(async (transaction) => {
      roomIds = await ensureRooms(transaction, project.id, [name]);
    });
    if (isSaved) onPick(roomIds[0] ?? null);
  }

  async function addSeries(names: string[]): Promise<void> {
    if (await write((transaction) => ensureRooms(transaction, project.id, names))) setText('');
  }

  const addButtons = (
    <>
      {seriesNames ? (
        <Button
          icon={Plus}
          label={`Add ${seriesNames.length} rooms`}
          onPress={() => addSeries(seriesNames)}
        />
      ) : null}
      <Button
        icon={Plus}
        label={`Add “${name}”`}
        variant={seriesNames ? 'secondary' : 'primary'}
        onPress={addAndPickRoom}
      />
    </>
  );

  return (
    <Panel
      title={title}
      onClose={onClose}
      footer={name && !findRoomByName(rooms, name) ? addButtons : null}
    >
      <ListBody
        toolbar={
          <TextField
            label="Find or add a room or place"
            keyboard="name"
            value={text}
            onChangeText={setText}
            hint={`Add up to ${MAX_SERIES_LENGTH} at once: “Room 202 to Room 212”.`}
          />
        }
        listHeader={
          roomId ? <OptionRow label="None" isSelected={false} onPress={() => onPick(null)} /> : null
        }
        items={rooms.filter((room) => matchesText(room.name))}
        rowGap={0}
        renderItem={(room) => (
          <OptionRow
            label={room.name}
            isSelected={room.id === roomId}
            onPress={() => onPick(room.id)}
          />
        )}
        emptyState={{
          drawing: <IconDrawing icon={DoorOpen} />,
          title: name ? 'Not in this project yet' : 'No rooms yet',
          message: 'Cables, endpoints and the survey share one list of rooms and places.',
        }}
      />
    </Panel>
  );
}
