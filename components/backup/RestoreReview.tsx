import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { Panel } from '@/components/ui/overlays/Panel';
import { ListBody } from '@/components/ui/screen/ListBody';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { PlannedProject, RestorePlan } from '@/lib/backup/planRestore';
import { describeProjectContents, isEmptyPlan } from '@/lib/backup/wording';
import { formatRelativeDate } from '@/lib/text/dates';
import { BackupSummary } from './BackupSummary';

const TITLE = 'In this backup';

function PlannedProjectCard({ project }: { project: PlannedProject }): ReactElement {
  const { name, isCopy, source } = project;
  return (
    <Card>
      <VStack gap="xxs">
        <HStack>
          <Text variant="strong" grow>
            {source.project.name}
          </Text>
          <Text variant="caption" color="quiet">
            {formatRelativeDate(source.project.updatedAt)}
          </Text>
        </HStack>
        <Text variant="caption" color="quiet">
          {describeProjectContents(source)}
        </Text>
      </VStack>
      {isCopy ? (
        <Notice tone="accent" icon={Copy} lead="Already here." message={`Comes in as “${name}”.`} />
      ) : null}
    </Card>
  );
}

interface RestoreReviewProps {
  plan: RestorePlan;
  onRestore(): void;
  onClosed(): void;
}

export function RestoreReview({ plan, onRestore, onClosed }: RestoreReviewProps): ReactElement {
  return (
    <Overlay title={TITLE} onClosed={onClosed}>
      {(close) => (
        <Panel
          title={TITLE}
          onClose={() => close()}
          footer={
            isEmptyPlan(plan) ? (
              <Notice tone="accent" icon={Check} message="This backup holds nothing new." />
            ) : (
              <Button label="Restore" onPress={() => close(onRestore)} />
            )
          }
        >
          <ListBody
            listHeader={<BackupSummary plan={plan} />}
            items={plan.projects}
            renderItem={(project) => <PlannedProjectCard project={project} />}
          />
        </Panel>
      )}
    </Overlay>
  );
}
