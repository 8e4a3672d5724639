import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useProject } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import { formatCurrent } from '@/lib/rack/current';
import type { RackPlan } from '@/lib/rack/rackPlan';
import { saveRackSettings } from '@/lib/rack/rackSettings';
import type { RackSettings } from '@/lib/rack/rackSettings';

/** Offers the settings that the survey can supply: first the room, then its supply's rating. */
export function SurveyOffers({ plan }: { plan: RackPlan }): ReactElement | null {
  const { settings, suggestedRoom, ratingOffer } = plan;
  const project = useProject();
  const write = useWrite();

  const saveSettings = (patch: Partial<RackSettings>, undoMessage: string): Promise<boolean> =>
    write((transaction) => saveRackSettings(transaction, project.id, { ...settings, ...patch }), {
      undoMessage,
    });

  if (suggestedRoom) {
    const { id: roomId, name } = suggestedRoom;
    const applyRoom = (): Promise<boolean> => saveSettings({ roomId }, `Rack room set to ${name}`);
    return (
      <Notice
        tone="neutral"
        icon={ClipboardList}
        message={`The survey has a rack position in ${name}.`}
        actions={[{ label: 'Check the plan against it', onPress: applyRoom }]}
      />
    );
  }

  if (!ratingOffer) return null;
  const ratingText = formatCurrent(ratingOffer.rating);
  const applyRating = (): Promise<boolean> =>
    saveSettings({ circuitCapacityA: ratingOffer.rating }, `Breaker rating set to ${ratingText}`);
  return (
    <Notice
      tone={ratingOffer.isLower ? 'caution' : 'neutral'}
      icon={ClipboardList}
      message={ratingOffer.message}
      actions={[{ label: `Use ${ratingText}`, onPress: applyRating }]}
    />
  );
}
