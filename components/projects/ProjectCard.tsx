import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SurveySummaryBadge } from '@/components/survey/SurveySummaryBadge';
import { createDeleteItem, createDuplicateItem, createEditItem } from '@/components/ui/menuItems';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowCard } from '@/components/ui/RowCard';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { useProjectSummary } from '@/hooks/projects/useProjectSummary';
import { useOverlays } from '@/hooks/useOverlays';
import type { Project } from '@/lib/db/tables';
import { describeTestProgress, loadTestProgress } from '@/lib/projects/testProgress';
import { formatRelativeDate } from '@/lib/text/dates';
import { joinDetails } from '@/lib/text/phrases';
import { SPACING } from '@/theme/metrics';

export function ProjectCard({ project }: { project: Project }): ReactElement {
  const { showMenu } = useOverlays();
  const { requestDuplicate, requestDelete } = useProjectActions(project);
  const progress = useProjectSummary(project, loadTestProgress);
  const details = joinDetails(project.client, project.site);

  const openMenu = (): void =>
    showMenu({
      title: project.name,
      items: [
        createEditItem(() => router.navigate(`/project-editor/${project.id}`)),
        createDuplicateItem(requestDuplicate),
        createDeleteItem(requestDelete),
      ],
    });

  return (
    <RowCard
      onPress={() => router.navigate(`/project/${project.id}`)}
      onOpenMenu={openMenu}
      header={
        <>
          <Text variant="heading" grow>
            {project.name}
          </Text>
          <Text variant="caption" color="quiet">
            {formatRelativeDate(project.updatedAt)}
          </Text>
        </>
      }
    >
      {details ? <Text color="quiet">{details}</Text> : null}
      <ProgressBar value={progress?.testedCount ?? 0} total={progress?.cableCount ?? 0} />
      <HStack justify="space-between" wrap style={styles.status}>
        <Text variant="caption" color="quiet">
          {progress ? describeTestProgress(progress) : ''}
        </Text>
        <SurveySummaryBadge project={project} />
      </HStack>
    </RowCard>
  );
}

// The fixed height keeps the list from shifting when the summaries arrive.
const styles = StyleSheet.create({ status: { minHeight: SPACING.xl } });
