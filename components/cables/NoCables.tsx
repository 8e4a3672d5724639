import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { LeadIllustration } from './LeadIllustration';

export function NoCables({ onAdd }: { onAdd(): void }): ReactElement {
  return (
    <ScrollBody>
      <EmptyState
        drawing={<LeadIllustration />}
        title="No cables yet"
        message="Describe each cable end by end. The totals, the bench list and the pull list follow."
        action={{ label: 'Add the first cable', icon: Plus, onPress: onAdd }}
      />
    </ScrollBody>
  );
}
