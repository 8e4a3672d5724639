import { lowerFirst } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { SurveyItem } from '@/lib/survey/area';
import { OWNER_LABELS } from '@/lib/survey/wording';

/** The action that an answer raises, if any. */
export function ConcernNotice({
  item: { concern, closingNote },
}: {
  item: SurveyItem;
}): ReactElement | null {
  if (!concern) return null;
  if (closingNote !== null) {
    return <Notice tone="good" icon={CircleCheck} lead="Action closed:" message={closingNote} />;
  }
  const lead = `${OWNER_LABELS[concern.owner]}:`;
  const message = lowerFirst(concern.action);
  return concern.stopTopic ? (
    <Notice tone="danger" icon={OctagonAlert} lead={`Stop work. ${lead}`} message={message} />
  ) : (
    <Notice icon={Flag} lead={lead} message={message} />
  );
}
