import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useProjectSummary } from '@/hooks/projects/useProjectSummary';
import type { Project } from '@/lib/db/tables';
import { loadActionSummary } from '@/lib/survey/survey';

/** "3 survey actions" or "Stop: asbestos", for a project's card. */
export function SurveySummaryBadge({ project }: { project: Project }): ReactElement | null {
  const summary = useProjectSummary(project, loadActionSummary);
  return summary ? <Badge {...summary} /> : null;
}
