import { sumBy } from 'es-toolkit';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { IconDrawing } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { MultiSelectScreen } from '@/components/ui/screen/MultiSelectScreen';
import { navigateBack } from '@/hooks/navigateBack';
import { useProject, useProjectStore } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import { describeProposal, isSelectedByDefault, listProposals } from '@/lib/fat/proposals';
import type { Proposal } from '@/lib/fat/proposals';
import { applyProposals } from '@/lib/fat/writeFat';
import { formatCount } from '@/lib/text/phrases';

function describeItemCount(proposals: readonly Proposal[]): string {
  const itemCount = sumBy(proposals, ({ items }) => items.length);
  return formatCount(itemCount, 'check');
}

export function AddDevicesScreen(): ReactElement {
  const project = useProject();
  const projectStore = useProjectStore();
  const write = useWrite();
  // Computed once, so that the list does not empty while the screen closes.
  const [proposals] = useState(() => listProposals(projectStore.getState()));

  return (
    <MultiSelectScreen
      title="Add devices"
      subtitle={project.name}
      listHeader={
        <Notice
          tone="neutral"
          icon={ListChecks}
          lead="Each device gets starter checks,"
          message="and checks for its routes and amp channels. Your results stay as they are."
        />
      }
      items={proposals}
      initialItems={proposals.filter(isSelectedByDefault)}
      describeItem={describeProposal}
      getSubmitLabel={(selection) => `Add ${describeItemCount(selection)}`}
      onSubmit={(selection) =>
        write((transaction) => applyProposals(transaction, project.id, selection), {
          undoMessage: `Added ${describeItemCount(selection)}`,
        })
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
