import { noop } from 'es-toolkit';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconDrawing } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useImportPlan } from '@/hooks/schedule/useImportPlan';
import { listReviewItems } from '@/lib/schedule/reviewItems';
import type { ReviewItem } from '@/lib/schedule/reviewItems';
import { formatCount } from '@/lib/text/phrases';
import { StepScreen } from '../StepScreen';
import type { StepFrame } from '../StepScreen';
import { PlannedCableCard, SkippedRowCard } from './ReviewCards';
import { ReviewSummary } from './ReviewSummary';

const LIST_PROPS = { getItemType: (item: ReviewItem) => item.kind };

export function ReviewStep({
  frame,
  onImported,
}: {
  frame: StepFrame;
  onImported(): void;
}): ReactElement {
  const { session, onChangeStep } = frame;
  const { plan, summary, importedPercent, requestImport } = useImportPlan(session, onImported);
  const [showsAllSkipped, setShowsAllSkipped] = useState(false);
  const items = useMemo(() => listReviewItems(plan, showsAllSkipped), [plan, showsAllSkipped]);
  const openCount = session.openQuestions.length;

  function renderItem(item: ReviewItem): ReactElement {
    switch (item.kind) {
      case 'heading':
        return <SectionHeading title={item.title} value={formatCount(item.rowCount, 'row')} />;
      case 'skipped':
        return <SkippedRowCard row={item.row} />;
      case 'showAll':
        return (
          <Button
            variant="text"
            label="Show all rows left out"
            onPress={() => setShowsAllSkipped(true)}
          />
        );
      case 'cable':
        return (
          <PlannedCableCard
            cable={item.cable}
            isListed={summary.labelMatches.has(item.cable.line)}
          />
        );
    }
  }

  if (openCount > 0) {
    return (
      <StepScreen
        frame={frame}
        items={[]}
        renderItem={renderItem}
        emptyState={{
          drawing: <IconDrawing icon={CircleQuestionMark} />,
          title: `${formatCount(openCount, 'question')} to go`,
          message: 'The cables are shown once nothing about them has to be guessed.',
        }}
        footer={<Button label="Answer questions" onPress={() => onChangeStep('questions')} />}
      />
    );
  }

  const isImporting = importedPercent !== null;
  const importLabel = `Import ${formatCount(summary.pieceCount, 'cable')}`;
  return (
    <StepScreen
      // Another step would unmount this one, and offer the running import a second time.
      frame={isImporting ? { ...frame, onChangeStep: noop } : frame}
      items={items}
      renderItem={renderItem}
      listProps={LIST_PROPS}
      listHeader={
        <ReviewSummary session={session} rowCount={plan.cables.length} summary={summary} />
      }
      footer={
        plan.cables.length > 0 ? (
          <Button
            label={isImporting ? `Importing… ${importedPercent}%` : importLabel}
            disabled={isImporting}
            onPress={requestImport}
          />
        ) : (
          <Button label="Check the columns" onPress={() => onChangeStep('columns')} />
        )
      }
    />
  );
}
