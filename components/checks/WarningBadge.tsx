import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { CableWarning } from '@/lib/checks/checkCable';
import { SEVERITY_STYLES } from './severityStyles';

interface WarningBadgeProps {
  warnings: readonly CableWarning[] | undefined;
}

/** Names a cable's most serious warning and counts the rest: "Impedance", "Danger +2". */
export function WarningBadge({ warnings = [] }: WarningBadgeProps): ReactElement | null {
  const [warning, ...otherWarnings] = warnings;
  if (!warning) return null;
  const suffix = otherWarnings.length > 0 ? ` +${otherWarnings.length}` : '';
  return <Badge label={warning.badge + suffix} {...SEVERITY_STYLES[warning.severity]} />;
}
