import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { ProgressSheet } from '@/components/export/ProgressSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useReportExport } from '@/hooks/export/useReportExport';
import { useOverlays } from '@/hooks/useOverlays';

export function PrintButton(): ReactElement {
  const { showMenu } = useOverlays();
  const { task, exportReport } = useReportExport();
  const openMenu = (): void =>
    showMenu({
      title: 'Print',
      items: [
        {
          label: 'Filled sheet',
          icon: ClipboardCheck,
          onPress: () => exportReport({ sectionKeys: ['fat'] }),
        },
        {
          label: 'Blank checklist',
          icon: ClipboardList,
          onPress: () => exportReport({ sectionKeys: ['fat'], isFatBlank: true }),
        },
      ],
    });
  return (
    <>
      <IconButton icon={Printer} label="Print" onPress={openMenu} />
      <ProgressSheet task={task} />
    </>
  );
}
