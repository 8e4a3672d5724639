import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FloorPlanDrawing } from '@/components/survey/SurveyDrawings';
import { Notice } from '@/components/ui/Notice';
import { MultiSelectScreen } from '@/components/ui/screen/MultiSelectScreen';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useWrite } from '@/hooks/useWrite';
import type { Transaction } from '@/lib/db/repository';
import type { Room } from '@/lib/rooms/rooms';
import { formatCount } from '@/lib/text/phrases';

interface CopyToRoomsScreenProps<Target> {
  title: string;
  subtitle: string;
  /** Says what is copied, and what is not. */
  notice: { lead: string; message: string };
  targets: readonly Target[];
  describeTarget(target: Target): string;
  saveCopies(transaction: Transaction, targets: readonly Target[]): Promise<void>;
}

export function CopyToRoomsScreen<Target extends Pick<Room, 'id' | 'name'>>({
  notice,
  targets,
  describeTarget,
  saveCopies,
  ...headerProps
}: CopyToRoomsScreenProps<Target>): ReactElement {
  const write = useWrite();
  const openScreen = useOpenProjectScreen();

  return (
    <MultiSelectScreen
      {...headerProps}
      listHeader={<Notice tone="neutral" icon={Copy} {...notice} />}
      items={targets}
      describeItem={describeTarget}
      getSubmitLabel={({ length }) =>
        length > 0 ? `Copy to ${formatCount(length, 'room')}` : 'Choose rooms'
      }
      onSubmit={(selectedTargets) =>
        write((transaction) => saveCopies(transaction, selectedTargets), {
          undoMessage: `Copied to ${formatCount(selectedTargets.length, 'room')}`,
        })
      }
      emptyState={{
        drawing: <FloorPlanDrawing />,
        title: 'No other rooms',
        message: 'Add the rooms that are like this one, then copy to them.',
        action: { label: 'Add rooms', icon: Plus, onPress: () => openScreen('survey/add-rooms') },
      }}
    />
  );
}
