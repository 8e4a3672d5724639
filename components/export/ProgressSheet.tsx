import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import type { CloseOverlay } from '@/components/ui/overlays/Overlay';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LongTask, TaskState } from '@/hooks/export/useLongTask';
import { SPACING } from '@/theme/metrics';

function ProgressStatus({ progressStore }: Pick<TaskState, 'progressStore'>): ReactElement {
  const progress = useStore(progressStore);
  return (
    <VStack>
      <Text role="status" color="quiet">
        {progress.message}
      </Text>
      <ProgressBar value={progress.completed} total={progress.total} />
    </VStack>
  );
}

function ProgressBody({ state, close }: { state: TaskState; close: CloseOverlay }): ReactElement {
  const { progressStore, finish } = state;
  const closeSheet = useEffectEvent(close);

  useEffect(() => {
    if (finish) closeSheet(finish);
  }, [finish]);

  return (
    <VStack gap="lg" style={styles.body}>
      <ProgressStatus progressStore={progressStore} />
      <Button label="Cancel" variant="secondary" onPress={close} />
    </VStack>
  );
}

/** Shows a `useLongTask` while it runs. Closing the sheet cancels the work. */
export function ProgressSheet({
  task: { state, dismiss },
}: {
  task: LongTask;
}): ReactElement | null {
  if (!state) return null;
  return (
    <Sheet title={state.title} onClosed={dismiss}>
      {(close) => <ProgressBody state={state} close={close} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { paddingHorizontal: SPACING.sm } });
