import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { NEW_RECORD_ID } from '@/components/forms/RecordRoute';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { useSurvey } from '@/hooks/survey/useSurvey';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { groupActions } from '@/lib/survey/actions';
import { joinDetails } from '@/lib/text/phrases';
import { ChecklistDrawing } from '../SurveyDrawings';
import { ActionCard } from './ActionCard';
import { useActionMenu } from './useActionMenu';

export function ActionsScreen(): ReactElement {
  const groups = groupActions(useSurvey().actions);
  const openScreen = useOpenProjectScreen();
  const openMenu = useActionMenu();
  const openCount = groups.filter((group) => group.isOpen).length;
  const closedCount = groups.length - openCount;
  const addAction = {
    label: 'Add action',
    onPress: () => openScreen(`survey/action/${NEW_RECORD_ID}`),
  };

  return (
    <ListScreen
      title="Actions"
      subtitle={joinDetails(`${openCount} open`, closedCount > 0 && `${closedCount} closed`)}
      addAction={addAction}
      items={groups}
      renderItem={(group) => <ActionCard group={group} onOpenMenu={openMenu} />}
      emptyState={{
        drawing: <ChecklistDrawing />,
        title: 'No actions',
        message: 'A worrying answer raises an action here, and you can add your own.',
        action: { ...addAction, icon: Plus },
      }}
    />
  );
}
