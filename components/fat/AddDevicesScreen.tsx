import { sumBy, xor } from 'es-toolkit';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconDrawing } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionRow';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { Text } from '@/components/ui/Text';
import { useSubmitOnce } from '@/hooks/forms/useSubmitOnce';
import { navigateBack } from '@/hooks/navigateBack';
import { useProject, useProjectStore } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import { listIds } from '@/lib/db/rows';
import { describeProposal, isSelectedByDefault, listProposals } from '@/lib/fat/proposals';
import { applyProposals } from '@/lib/fat/writeFat';
import { formatCount } from '@/lib/text/phrases';
import { SPACING } from '@/theme/metrics';

export function AddDevicesScreen(): ReactElement {
  const project = useProject();
  const projectStore = useProjectStore();
  const write = useWrite();
  // Computed once, so that the list does not empty while the screen closes.
  const [proposals] = useState(() => listProposals(projectStore.getState()));
  const [selectedIds, setSelectedIds] = useState(() =>
    listIds(proposals.filter(isSelectedByDefault)),
  );

  const selectedIdSet = new Set(selectedIds);
  const selectedProposals = proposals.filter(({ id }) => selectedIdSet.has(id));
  const countText = formatCount(
    sumBy(selectedProposals, ({ items }) => items.length),
    'check',
  );
  const hasProposals = proposals.length > 0;
  const hasSelection = selectedIds.length > 0;

  const addSelection = useSubmitOnce(
    () =>
      write((transaction) => applyProposals(transaction, project.id, selectedProposals), {
        undoMessage: `Added ${countText}`,
      }),
    navigateBack,
  );

  return (
    <ListScreen
      title="Add devices"
      subtitle={project.name}
      actions={
        hasProposals && (
          <Button
            label={hasSelection ? 'Clear' : 'Select all'}
            variant="text"
            onPress={() => setSelectedIds(hasSelection ? [] : listIds(proposals))}
          />
        )
      }
      listHeader={
        hasProposals && (
          <Text color="quiet">
            Each device gets starter checks, and checks for its routes and amp channels. Your
            results stay as they are.
          </Text>
        )
      }
      items={proposals}
      rowGap={SPACING.xs}
      renderItem={(proposal) => (
        <OptionRow
          label={proposal.name}
          description={describeProposal(proposal)}
          isMultiSelect
          isSelected={selectedIdSet.has(proposal.id)}
          onPress={() => setSelectedIds((ids) => xor(ids, [proposal.id]))}
        />
      )}
      footer={
        hasProposals && (
          <Button label={`Add ${countText}`} disabled={!hasSelection} onPress={addSelection} />
        )
      }
      emptyState={{
        drawing: <IconDrawing icon={Server} />,
        title: 'Nothing new to add',
        message:
          'Enter gear in Rack, Amps or Switches, or a route in Routing, and it is offered here.',
        action: { label: 'Back to the FAT', onPress: navigateBack },
      }}
    />
  );
}
