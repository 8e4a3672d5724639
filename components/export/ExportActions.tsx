import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { HStack } from '@/components/ui/Stack';
import { DESTINATIONS, listDestinations } from '@/hooks/export/useFileDelivery';
import { useReportExport } from '@/hooks/export/useReportExport';
import { useProjectSelector } from '@/hooks/useProject';
import { listChosenSectionKeys } from '@/lib/report/exportSettings';
import { SPACING } from '@/theme/metrics';
import { ProgressSheet } from './ProgressSheet';

export function ExportActions(): ReactElement {
  const { task, exportReport } = useReportExport();
  const hasSections = useProjectSelector((data) => listChosenSectionKeys(data).length > 0);
  if (!hasSections) return <Notice message="Tick at least one section to make a PDF." />;

  return (
    <>
      <HStack gap="xs" wrap>
        {listDestinations('pdf').map((destination) => (
          <Button
            key={destination}
            label={DESTINATIONS[destination].label}
            variant={destination === 'preview' ? 'primary' : 'secondary'}
            onPress={() => exportReport({}, destination)}
            style={styles.button}
          />
        ))}
      </HStack>
      <ProgressSheet task={task} />
    </>
  );
}

// Narrow enough for all three to share one line on the smallest phones.
const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.sm } });
