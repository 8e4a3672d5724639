import { useNavigation, usePreventRemove } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { navigateBack } from '@/hooks/navigateBack';
import { useImportSession } from '@/hooks/schedule/useImportSession';
import type { ScheduleSource } from '@/hooks/schedule/useScheduleSource';
import { useOverlays } from '@/hooks/useOverlays';
import { isLayoutUncertain } from '@/lib/schedule/layout';
import { ColumnsStep } from './columns/ColumnsStep';
import { QuestionsStep } from './questions/QuestionsStep';
import { ReviewStep } from './review/ReviewStep';
import type { ImportStep } from './StepScreen';

/** Opens on the first step that needs the user, which for a complete schedule is the review. */
export function ImportSteps({ source }: { source: ScheduleSource }): ReactElement {
  const { showDialog } = useOverlays();
  const navigation = useNavigation();
  const session = useImportSession(source.table);
  const stepAfterColumns = session.openQuestions.length > 0 ? 'questions' : 'review';
  const [step, setStep] = useState<ImportStep>(() =>
    isLayoutUncertain(session.columns, session.layout) ? 'columns' : stepAfterColumns,
  );
  const [isLeaving, setIsLeaving] = useState(false);

  function leaveScreen(navigate: () => void): void {
    setIsLeaving(true);
    navigate();
  }

  const disableLeaveGuard = usePreventRemove(session.isDirty && !isLeaving, ({ repeat }) =>
    showDialog({
      title: 'Leave this import?',
      message: 'Your answers and column choices are not kept.',
      actions: [{ label: 'Leave', isDestructive: true, onPress: () => leaveScreen(repeat) }],
      cancelLabel: 'Keep going',
    }),
  );

  function leaveAfterImport(): void {
    disableLeaveGuard();
    // The user may have left during a long write.
    if (navigation.isFocused()) leaveScreen(navigateBack);
  }

  const frame = { sourceName: source.name, session, step, onChangeStep: setStep };
  switch (step) {
    case 'columns':
      return <ColumnsStep frame={frame} onNext={() => setStep(stepAfterColumns)} />;
    case 'questions':
      return <QuestionsStep frame={frame} />;
    case 'review':
      return <ReviewStep frame={frame} onImported={leaveAfterImport} />;
  }
}
