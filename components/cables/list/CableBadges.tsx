import Ruler from 'lucide-react-native/icons/ruler';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { WarningBadge } from '@/components/checks/WarningBadge';
import { Badge } from '@/components/ui/Badge';
import { describeProgress, getBenchStatus } from '@/lib/bench/progress';
import { FLAG_LABELS } from '@/lib/cableList/filterCables';
import type { Cable, CableDesign } from '@/lib/cables/cable';
import type { CableWarning } from '@/lib/checks/checkCable';

interface BadgesProps<Subject> {
  cable: Subject;
  warnings: readonly CableWarning[] | undefined;
}

export function DesignBadges({ cable, warnings }: BadgesProps<CableDesign>): ReactElement {
  return (
    <>
      <WarningBadge warnings={warnings} />
      {cable.estimated ? <Badge tone="caution" icon={Ruler} label={FLAG_LABELS.estimated} /> : null}
      {cable.bought ? <Badge label="Bought" /> : null}
    </>
  );
}

export function CableBadges({ cable, warnings }: BadgesProps<Cable>): ReactElement {
  const progress = describeProgress(cable);
  return (
    <>
      {cable.changedAfterCutting ? (
        <Badge tone="danger" icon={Scissors} label={FLAG_LABELS.changed} />
      ) : null}
      <DesignBadges cable={cable} warnings={warnings} />
      {progress ? (
        <Badge tone={getBenchStatus(cable) === 'tested' ? 'good' : 'neutral'} label={progress} />
      ) : null}
    </>
  );
}
