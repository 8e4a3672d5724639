import type { ReactElement } from 'react';
import { CopyToRoomsScreen } from '@/components/rooms/CopyToRoomsScreen';
import { useSurvey } from '@/hooks/survey/useSurvey';
import { useProject } from '@/hooks/useProject';
import { listIds } from '@/lib/db/rows';
import { describeAnswered } from '@/lib/survey/area';
import type { Area } from '@/lib/survey/area';
import { copyRoomAnswers, listCopyableAnswers } from '@/lib/survey/copyRoom';
import { formatCount } from '@/lib/text/phrases';

export function CopyRoomScreen({ source }: { source: Area }): ReactElement {
  const projectId = useProject().id;
  const { rooms } = useSurvey();

  return (
    <CopyToRoomsScreen
      title="Copy answers"
      subtitle={`From ${source.name}`}
      notice={{
        lead: `${formatCount(listCopyableAnswers(source).length, 'answer')} can be copied.`,
        message:
          'Nothing is overwritten. Photos, notes and checks that each room needs, such as asbestos, are left out.',
      }}
      targets={rooms.filter(({ id }) => id !== source.id)}
      describeTarget={({ items }) => describeAnswered(items)}
      saveCopies={(transaction, targets) =>
        copyRoomAnswers(transaction, projectId, source, listIds(targets))
      }
    />
  );
}
