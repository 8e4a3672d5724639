import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { toOptions } from '@/components/ui/option';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { HStack } from '@/components/ui/Stack';
import { useExportSettings } from '@/hooks/export/useExportSettings';
import { useReportExport } from '@/hooks/export/useReportExport';
import { useProject } from '@/hooks/useProject';
import { PAPER_LABELS } from '@/lib/settings/settings';
import { ProgressSheet } from './ProgressSheet';
import { SectionChooser } from './SectionChooser';

export function ExportScreen(): ReactElement {
  const project = useProject();
  const { settings, updateSettings } = useExportSettings();
  const { task, exportReport } = useReportExport();
  return (
    <ScrollScreen
      title="Export"
      subtitle={project.name}
      footer={
        <HStack wrap>
          <Button label="Preview" onPress={() => exportReport({}, 'preview')} />
          <Button label="Share" variant="secondary" onPress={() => exportReport({}, 'share')} />
          <Button
            label="Save to device"
            variant="secondary"
            onPress={() => exportReport({}, 'save')}
          />
        </HStack>
      }
    >
      <SectionChooser />
      <SegmentedControl
        label="Paper"
        options={toOptions(PAPER_LABELS)}
        value={settings.paper}
        onChange={(paper) => updateSettings({ paper })}
      />
      <ProgressSheet task={task} />
    </ScrollScreen>
  );
}
