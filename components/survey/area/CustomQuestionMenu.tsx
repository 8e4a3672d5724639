import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { createDeleteItem, createEditItem } from '@/components/ui/menuItems';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useOverlays } from '@/hooks/useOverlays';
import { useWrite } from '@/hooks/useWrite';
import { deleteCustomQuestion } from '@/lib/survey/deleteCustomQuestion';
import type { Question } from '@/lib/survey/questions';
import { ToolButton } from './ToolButton';

export function CustomQuestionMenu({ question }: { question: Question }): ReactElement {
  const { showMenu, showDialog } = useOverlays();
  const openScreen = useOpenProjectScreen();
  const write = useWrite();

  const deleteQuestion = (): Promise<boolean> =>
    write((transaction) => deleteCustomQuestion(transaction, question.id), {
      undoMessage: 'Deleted the question',
    });

  const requestDelete = (): void =>
    showDialog({
      title: 'Delete this question?',
      message: 'All its answers and notes go with it. Its photos stay in Photos.',
      actions: [{ label: 'Delete', isDestructive: true, onPress: deleteQuestion }],
    });

  const openMenu = (): void =>
    showMenu({
      title: question.text,
      items: [
        createEditItem(() => openScreen(`survey/question/${question.id}`)),
        createDeleteItem(requestDelete),
      ],
    });

  return <ToolButton icon={Ellipsis} label="More" onPress={openMenu} />;
}
