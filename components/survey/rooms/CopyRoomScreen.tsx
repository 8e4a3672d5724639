import { xor } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { navigateBack } from '@/hooks/navigateBack';
import { useSurvey } from '@/hooks/survey/useSurvey';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import { listIds } from '@/lib/db/rows';
import { countProgress, describeProgress } from '@/lib/survey/area';
import type { Area } from '@/lib/survey/area';
import { copyRoomAnswers, listCopyableAnswers } from '@/lib/survey/copyRoom';
import { formatCount } from '@/lib/text/phrases';
import { SPACING } from '@/theme/metrics';
import { FloorPlanDrawing } from '../SurveyDrawings';

export function CopyRoomScreen({ source }: { source: Area }): ReactElement {
  const projectId = useProject().id;
  const write = useWrite();
  const openScreen = useOpenProjectScreen();
  const targets = useSurvey().rooms.filter((room) => room.id !== source.id);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isCopying, setIsCopying] = useState(false);
  const answerCount = listCopyableAnswers(source).length;
  const selectionText = formatCount(selectedIds.length, 'room');
  const isAllSelected = selectedIds.length === targets.length;

  async function copyAnswers(): Promise<void> {
    setIsCopying(true);
    const isSaved = await write(
      (transaction) => copyRoomAnswers(transaction, projectId, source, selectedIds),
      {
        undoMessage: `Copied to ${selectionText}`,
      },
    );
    if (isSaved) navigateBack();
    else setIsCopying(false);
  }

  return (
    <ListScreen
      title="Copy answers"
      subtitle={`From ${source.name}`}
      actions={
        targets.length > 1 ? (
          <Button
            variant="text"
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => setSelectedIds(isAllSelected ? [] : listIds(targets))}
          />
        ) : null
      }
      listHeader={
        <Notice
          tone="neutral"
          icon={Copy}
          lead={`${formatCount(answerCount, 'answer')} can be copied.`}
          message="Nothing is overwritten. Photos, notes and checks that each room needs, such as asbestos, are left out."
        />
      }
      items={targets}
      rowGap={SPACING.xs}
      renderItem={({ id, name, items }) => (
        <OptionRow
          label={name}
          description={`${describeProgress(countProgress(items))} answered`}
          isMultiSelect
          isSelected={selectedIds.includes(id)}
          onPress={() => setSelectedIds((ids) => xor(ids, [id]))}
        />
      )}
      emptyState={{
        drawing: <FloorPlanDrawing />,
        title: 'No other rooms',
        message: 'Add the rooms that are like this one, then copy to them.',
        action: { label: 'Add rooms', icon: Plus, onPress: () => openScreen('survey/add-rooms') },
      }}
      footer={
        targets.length > 0 ? (
          <Button
            label={selectedIds.length > 0 ? `Copy to ${selectionText}` : 'Choose rooms'}
            disabled={selectedIds.length === 0 || answerCount === 0 || isCopying}
            onPress={copyAnswers}
          />
        ) : null
      }
    />
  );
}
