import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { Area } from '@/lib/survey/area';
import { COPIED_TEXT } from '@/lib/survey/wording';
import { useRoomActions } from '../rooms/useRoomActions';

export function CopiedNotice({ area }: { area: Area }): ReactElement | null {
  const { confirmCopy } = useRoomActions();
  if (!area.hasUnconfirmedCopy) return null;
  return (
    <Notice
      tone="accent"
      icon={Copy}
      lead={`${COPIED_TEXT}.`}
      message="Check the marked answers in this room, then confirm it."
      actions={[{ label: 'Confirm room', onPress: () => confirmCopy(area) }]}
    />
  );
}
