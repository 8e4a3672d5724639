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

  const disableLeaveGuard = usePreventRemove(session.isDirty, ({ repeat }) =>
    showDialog({
      title: 'Discard this import?',
      message: 'No cables have been added, and your answers are not kept.',
      actions: [{ label: 'Discard', isDestructive: true, onPress: repeat }],
      cancelLabel: 'Keep going',
    }),
  );

  function leaveAfterImport(): void {
    disableLeaveGuard();
    // The user may have left during a long write.
    if (navigation.isFocused()) navigateBack();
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
