import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { createDeleteItem, createEditItem } from '@/components/ui/menuItems';
import { useOpenArea } from '@/hooks/survey/useOpenArea';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useOverlays } from '@/hooks/useOverlays';
import type { MenuItem } from '@/hooks/useOverlays';
import { useProject } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import { isOpenAction } from '@/lib/survey/actions';
import type { AreaAction } from '@/lib/survey/actions';
import { getQuestionPosition } from '@/lib/survey/pages';
import { saveClosingNote } from '@/lib/survey/writeActions';

/** Returns a function that shows what can be done with an action in one area. */
export function useActionMenu(): (action: AreaAction) => void {
  const projectId = useProject().id;
  const write = useWrite();
  const openScreen = useOpenProjectScreen();
  const openArea = useOpenArea();
  const { showMenu } = useOverlays();

  function listClosureItems(action: AreaAction): MenuItem[] {
    const editNote = (): void =>
      openScreen('survey/close-action', { areaId: action.area.id, sourceId: action.source.id });
    if (isOpenAction(action))
      return [{ label: 'Close with a note', icon: CircleCheck, onPress: editNote }];
    const reopenAction = (): Promise<boolean> =>
      write((transaction) => saveClosingNote(transaction, projectId, action, null), {
        undoMessage: 'Reopened the action',
      });
    return [
      { label: 'Edit note', icon: PencilLine, onPress: editNote },
      { label: 'Reopen', icon: RotateCcw, onPress: reopenAction },
    ];
  }

  function listSourceItems({ area, source }: AreaAction): MenuItem[] {
    if (source.kind === 'answer') {
      const onPress = (): void => openArea(area.id, getQuestionPosition(source.item.question));
      return [{ label: 'Go to question', icon: ArrowRight, onPress }];
    }
    return [
      createEditItem(() => openScreen(`survey/action/${source.id}`)),
      createDeleteItem(() =>
        write((transaction) => transaction.deleteRows('customActions', [source.id]), {
          undoMessage: 'Deleted the action',
        }),
      ),
    ];
  }

  return (action) =>
    showMenu({
      title: action.area.name,
      items: [...listClosureItems(action), ...listSourceItems(action)],
    });
}
