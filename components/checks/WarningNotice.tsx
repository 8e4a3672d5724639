import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { CableWarning } from '@/lib/checks/checkCable';
import { SEVERITY_STYLES } from './severityStyles';

interface WarningNoticeProps {
  warning: CableWarning;
  /** Omit it where the cable cannot be edited. */
  onToggleAccepted?(): void;
}

export function WarningNotice({ warning, onToggleAccepted }: WarningNoticeProps): ReactElement {
  const { badge, message, severity, endKeys, isAccepted } = warning;
  const endName = endKeys.includes('endA') ? 'A' : 'B';
  const lead = endKeys.length === 1 ? `${badge}, end ${endName}:` : `${badge}:`;
  const actionLabel = isAccepted ? 'Warn again' : 'Accept for this cable';
  const actions = onToggleAccepted && [{ label: actionLabel, onPress: onToggleAccepted }];
  return isAccepted ? (
    <Notice tone="neutral" icon={Check} lead="Accepted:" message={message} actions={actions} />
  ) : (
    <Notice {...SEVERITY_STYLES[severity]} lead={lead} message={message} actions={actions} />
  );
}
