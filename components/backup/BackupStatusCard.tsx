import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/useSettings';
import { describeLastBackup } from '@/lib/settings/settings';

const FLIGHT_CASE_DRAWING = (
  <Illustration
    shapes="M58 119a6 6 0 1 0 12 0a6 6 0 1 0-12 0zM130 119a6 6 0 1 0 12 0a6 6 0 1 0-12 0zM50 52h100a5 5 0 0 1 5 5v50a5 5 0 0 1-5 5H50a5 5 0 0 1-5-5V57a5 5 0 0 1 5-5z"
    lines="M45 71h21M78 71h44M134 71h21M66 64h12v14H66zM122 64h12v14h-12zM70 71h4M126 71h4M86 86h28v16H86zM92 91v6h16v-6M45 63a11 11 0 0 0 11-11M144 52a11 11 0 0 0 11 11M45 101a11 11 0 0 1 11 11M144 112a11 11 0 0 1 11-11"
    accentLines="M100 15v27M89 31l11 11 11-11"
  />
);

export function BackupStatusCard({ onBackUp }: { onBackUp(): void }): ReactElement {
  const settings = useSettings();
  return (
    <Card gap="md">
      <VStack aria-hidden align="center">
        {FLIGHT_CASE_DRAWING}
      </VStack>
      <VStack gap="xs">
        <Text variant="heading" align="center">
          {describeLastBackup(settings)}
        </Text>
        <Text color="quiet" align="center">
          One file holds your projects, photos, catalogue, leads, contacts and branding. Keep it off
          this phone.
        </Text>
      </VStack>
      <Button label="Back up everything" icon={Archive} onPress={onBackUp} />
    </Card>
  );
}
