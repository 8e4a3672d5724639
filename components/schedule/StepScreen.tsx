import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { toOptions } from '@/components/ui/option';
import type { ListBodyProps } from '@/components/ui/screen/ListBody';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { navigateBack } from '@/hooks/navigateBack';
import type { ImportSession } from '@/hooks/schedule/useImportSession';

const STEP_LABELS = { columns: 'Columns', questions: 'Questions', review: 'Review' };
const STEP_OPTIONS = toOptions(STEP_LABELS);

export type ImportStep = keyof typeof STEP_LABELS;

/** What every step of an import shares. */
export interface StepFrame {
  sourceName: string;
  session: ImportSession;
  step: ImportStep;
  onChangeStep(step: ImportStep): void;
}

export function StepScreen<Item extends { id: string }>({
  frame,
  ...listProps
}: ListBodyProps<Item> & { frame: StepFrame; footer: ReactNode }): ReactElement {
  return (
    <ListScreen
      {...listProps}
      title="Import cables"
      subtitle={frame.sourceName}
      leading={<IconButton icon={X} label="Close" onPress={navigateBack} />}
      toolbar={
        <SegmentedControl
          isTabs
          label="Import steps"
          options={STEP_OPTIONS}
          value={frame.step}
          onChange={frame.onChangeStep}
        />
      }
    />
  );
}
