import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { createDeleteItem } from '@/components/ui/menuItems';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useOverlays } from '@/hooks/useOverlays';
import { useProjectStore } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import { deleteRoom, describeRoomDeletion, listRoomUses } from '@/lib/rooms/deleteRoom';
import type { Room } from '@/lib/rooms/rooms';
import { isOpenAction, listAreaActions } from '@/lib/survey/actions';
import { buildArea } from '@/lib/survey/area';
import { confirmRoom } from '@/lib/survey/copyRoom';

interface RoomActions {
  confirmCopy(room: Pick<Room, 'id' | 'name'>): void;
  openMenu(roomId: string): void;
}

export function useRoomActions(): RoomActions {
  const store = useProjectStore();
  const write = useWrite();
  const openScreen = useOpenProjectScreen();
  const { showMenu, showDialog } = useOverlays();

  function confirmCopy({ id, name }: Pick<Room, 'id' | 'name'>): void {
    void write((transaction) => confirmRoom(transaction, id), { undoMessage: `Confirmed ${name}` });
  }

  function addToSurvey({ id, name }: Room): void {
    void write((transaction) => transaction.updateRows('rooms', [id], { surveyed: true }), {
      undoMessage: `Added ${name} to the survey`,
    });
  }

  function requestDelete(room: Room): void {
    const data = store.getState();
    const uses = listRoomUses(data, room.id);
    const actions = listAreaActions(buildArea(data, room), data.customActions);
    const hasOpenStop = actions.some((action) => action.isStop && isOpenAction(action));
    const onPress = (): Promise<boolean> =>
      write((transaction) => deleteRoom(transaction, room, uses), {
        undoMessage: `Deleted ${room.name}`,
      });
    showDialog({
      title: `Delete ${room.name}?`,
      message: describeRoomDeletion(room, uses, hasOpenStop),
      actions: [{ label: 'Delete', isDestructive: true, onPress }],
    });
  }

  function openMenu(roomId: string): void {
    const room = store.getState().rooms.find(({ id }) => id === roomId);
    if (!room) return;
    showMenu({
      title: room.name,
      items: [
        { label: 'Rename', icon: Pencil, onPress: () => openScreen(`survey/rename/${roomId}`) },
        room.surveyed
          ? {
              label: 'Copy to other rooms',
              icon: Copy,
              onPress: () => openScreen(`survey/copy/${roomId}`),
            }
          : { label: 'Add to survey', icon: ClipboardList, onPress: () => addToSurvey(room) },
        !room.copyConfirmed && {
          label: 'Confirm room',
          icon: CopyCheck,
          onPress: () => confirmCopy(room),
        },
        createDeleteItem(() => requestDelete(room)),
      ],
    });
  }

  return { confirmCopy, openMenu };
}
