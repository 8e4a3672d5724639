import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { LeadPicker } from '@/components/leads/LeadPicker';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CableForm } from '@/hooks/cables/useCableForm';
import { useGlobalRows } from '@/hooks/useDatabase';
import type { Lead } from '@/lib/leads/commonLeads';
import { listLeads, toLeadValues } from '@/lib/leads/leads';

const MAX_CHIP_COUNT = 20;

/** Offers the leads, one tap each, until a cable is chosen. */
export function LeadShortcuts({ form }: { form: CableForm }): ReactElement | null {
  const cableSpecId = useWatch({ control: form.control, name: 'cableSpecId' });
  const leads = listLeads(useGlobalRows('savedLeads'));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (cableSpecId) return null;

  const applyLead = (lead: Lead): void => form.patchValues(toLeadValues(lead, form.context));
  return (
    <View>
      <Text variant="caption" color="quiet">
        Start from a common lead
      </Text>
      <ChipRow>
        <Chip
          label="All leads"
          leading={<Icon icon={List} size={16} />}
          onPress={() => setIsPickerOpen(true)}
        />
        {leads.slice(0, MAX_CHIP_COUNT).map((lead) => (
          <Chip key={lead.id} label={lead.name} onPress={() => applyLead(lead)} />
        ))}
      </ChipRow>
      {isPickerOpen ? (
        <LeadPicker onPick={applyLead} onClosed={() => setIsPickerOpen(false)} />
      ) : null}
    </View>
  );
}
