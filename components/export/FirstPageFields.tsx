import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BrandingPreview } from '@/components/branding/BrandingPreview';
import { AutosaveField } from '@/components/ui/AutosaveField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useExportSettings } from '@/hooks/export/useExportSettings';
import { useProject, useProjectSelector } from '@/hooks/useProject';
import {
  getReportTitle,
  listChosenSectionKeys,
  updateExportSettings,
} from '@/lib/report/exportSettings';
import { SPACING } from '@/theme/metrics';
import { ContactField } from './ContactField';

export function FirstPageFields(): ReactElement {
  const project = useProject();
  const reportTitle = useProjectSelector((data) => getReportTitle(listChosenSectionKeys(data)));
  const { settings, updateSettings } = useExportSettings();
  return (
    <>
      <Columns minColumnWidth={160}>
        <ContactField contactRole="to" />
        <ContactField contactRole="from" />
      </Columns>
      <Card gap="none" style={styles.card}>
        <SwitchRow
          label="Branding header"
          value={settings.branded}
          onChange={(branded) => updateSettings({ branded })}
        />
        {settings.branded ? (
          <>
            <BrandingPreview title={project.name} subtitle={reportTitle} />
            <Button
              label="Edit branding"
              variant="text"
              onPress={() => router.navigate('/settings/branding')}
            />
          </>
        ) : null}
      </Card>
      <AutosaveField
        key={project.id}
        label="Notes"
        placeholder="Anything the reader should know first"
        multiline
        initialText={settings.notes}
        save={(transaction, notes) => updateExportSettings(transaction, project.id, { notes })}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
