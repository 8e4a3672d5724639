import Cable from 'lucide-react-native/icons/cable';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { IconDrawing } from '@/components/ui/EmptyState';
import { createDeleteItem } from '@/components/ui/menuItems';
import { Overlay } from '@/components/ui/overlays/Overlay';
import type { CloseOverlay } from '@/components/ui/overlays/Overlay';
import { Panel } from '@/components/ui/overlays/Panel';
import { ListBody } from '@/components/ui/screen/ListBody';
import { useGlobalRows } from '@/hooks/useDatabase';
import { useOverlays } from '@/hooks/useOverlays';
import { useWrite } from '@/hooks/useWrite';
import type { Lead } from '@/lib/leads/commonLeads';
import { listLeads } from '@/lib/leads/leads';
import { createSearchMatcher } from '@/lib/text/search';
import { LeadCard } from './LeadCard';
import { LeadNamePanel } from './LeadNamePanel';

interface LeadPickerProps {
  onPick(lead: Lead): void;
  onClosed(): void;
}

/** Every lead with its drawing. The user's own are renamed and deleted here. Open while mounted. */
export function LeadPicker({ onPick, onClosed }: LeadPickerProps): ReactElement {
  const leads = listLeads(useGlobalRows('savedLeads'));
  const { showMenu } = useOverlays();
  const write = useWrite();
  const [query, setQuery] = useState('');
  const [leadToRename, setLeadToRename] = useState<Lead | null>(null);
  const matchesQuery = createSearchMatcher(query);

  function openMenu(lead: Lead): void {
    showMenu({
      title: lead.name,
      items: [
        { label: 'Rename', icon: Pencil, onPress: () => setLeadToRename(lead) },
        createDeleteItem(() =>
          write((transaction) => transaction.deleteRows('savedLeads', [lead.id]), {
            undoMessage: `Deleted ${lead.name}`,
          }),
        ),
      ],
    });
  }

  function renderPanel(close: CloseOverlay): ReactElement {
    if (leadToRename) {
      return (
        <LeadNamePanel
          lead={leadToRename}
          save={(transaction, name) =>
            transaction.updateRows('savedLeads', [leadToRename.id], { name })
          }
          onSaved={() => setLeadToRename(null)}
          onClose={() => setLeadToRename(null)}
        />
      );
    }
    return (
      <Panel title="Leads" onClose={close}>
        <ListBody
          search={{ query, onChangeQuery: setQuery, placeholder: 'Search leads' }}
          items={leads.filter(({ name }) => matchesQuery(name))}
          renderItem={(lead) => (
            <LeadCard
              lead={lead}
              onPress={() => close(() => onPick(lead))}
              onOpenMenu={() => openMenu(lead)}
            />
          )}
          emptyState={{
            drawing: <IconDrawing icon={Cable} />,
            title: 'No leads yet',
            message: 'Save any cable as a lead from its menu.',
          }}
        />
      </Panel>
    );
  }

  return (
    <Overlay title="Leads" onClosed={onClosed}>
      {renderPanel}
    </Overlay>
  );
}
