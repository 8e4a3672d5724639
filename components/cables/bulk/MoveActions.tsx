import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import type { CableSelection } from '@/hooks/cables/useCableSelection';
import { useMoveSelection } from '@/hooks/cables/useMoveSelection';

interface MoveActionsProps {
  selection: CableSelection;
  firstCableId: string | null;
}

export function MoveActions({ selection, firstCableId }: MoveActionsProps): ReactElement {
  const moveSelection = useMoveSelection(selection);
  return (
    <Columns>
      <Button
        label="To the top"
        icon={ArrowUpToLine}
        variant="secondary"
        onPress={() => moveSelection(firstCableId)}
      />
      <Button
        label="To the end"
        icon={ArrowDownToLine}
        variant="secondary"
        onPress={() => moveSelection(null)}
      />
    </Columns>
  );
}
