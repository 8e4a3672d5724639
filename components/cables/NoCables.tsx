import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { SPACING } from '@/theme/metrics';
import { LeadIllustration } from './LeadIllustration';

export function NoCables({ onAdd }: { onAdd(): void }): ReactElement {
  const openScreen = useOpenProjectScreen();
  return (
    <ScrollBody>
      <EmptyState
        drawing={<LeadIllustration />}
        title="No cables yet"
        message="Describe each cable end by end. The totals, the bench list and the pull list follow."
        action={{ label: 'Add the first cable', icon: Plus, onPress: onAdd }}
      />
      <Button
        variant="text"
        label="Import a schedule"
        onPress={() => openScreen('import')}
        style={styles.importButton}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  importButton: { alignSelf: 'center', marginTop: -SPACING.xxl },
});
