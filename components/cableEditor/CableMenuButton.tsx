import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { LeadNamePanel } from '@/components/leads/LeadNamePanel';
import { LeadPicker } from '@/components/leads/LeadPicker';
import { IconButton } from '@/components/ui/IconButton';
import { createDeleteItem } from '@/components/ui/menuItems';
import { Overlay } from '@/components/ui/overlays/Overlay';
import type { CableRecordForm } from '@/hooks/cables/useCableForm';
import { useOverlays } from '@/hooks/useOverlays';
import { useWrite } from '@/hooks/useWrite';
import type { Cable } from '@/lib/cables/cable';
import { formatLabel } from '@/lib/cables/labels';
import { deleteCables } from '@/lib/cables/writeCables';
import { addSavedLead, toLeadDesign, toLeadValues } from '@/lib/leads/leads';
import type { LeadDesign } from '@/lib/leads/leads';

interface CableMenuButtonProps {
  form: CableRecordForm;
  storedCable: Cable | undefined;
  onDeleted(): void;
}

export function CableMenuButton({
  form,
  storedCable,
  onDeleted,
}: CableMenuButtonProps): ReactElement {
  const { showMenu, showToast } = useOverlays();
  const write = useWrite();
  const [isLeadPickerOpen, setIsLeadPickerOpen] = useState(false);
  const [unnamedLead, setUnnamedLead] = useState<LeadDesign | null>(null);

  function askForLeadName(): void {
    const design = toLeadDesign(form.getValues(), form.context);
    if (design) setUnnamedLead(design);
    else showToast({ message: 'Choose the cable and finish both ends first.', isError: true });
  }

  function deleteCable(cable: Cable): void {
    onDeleted();
    void write((transaction) => deleteCables(transaction, [cable.id]), {
      undoMessage: `Deleted ${formatLabel(cable)}`,
    });
  }

  function openMenu(): void {
    showMenu({
      title: storedCable ? formatLabel(storedCable) : 'New cable',
      items: [
        { label: 'Fill in from a lead', icon: List, onPress: () => setIsLeadPickerOpen(true) },
        { label: 'Save as a lead', icon: BookmarkPlus, onPress: askForLeadName },
        storedCable !== undefined &&
          createDeleteItem(() => form.requestLeave(() => deleteCable(storedCable))),
      ],
    });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More" onPress={openMenu} />
      {isLeadPickerOpen ? (
        <LeadPicker
          onPick={(lead) => form.patchValues(toLeadValues(lead, form.context))}
          onClosed={() => setIsLeadPickerOpen(false)}
        />
      ) : null}
      {unnamedLead ? (
        <Overlay title="Save as a lead" onClosed={() => setUnnamedLead(null)}>
          {(close) => (
            <LeadNamePanel
              save={(transaction, name) => addSavedLead(transaction, name, unnamedLead)}
              onSaved={(name) => close(() => showToast({ message: `Saved “${name}” as a lead` }))}
              onClose={close}
            />
          )}
        </Overlay>
      ) : null}
    </>
  );
}
