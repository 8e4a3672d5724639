import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { LinkCard } from '@/components/ui/LinkCard';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProjectSelector } from '@/hooks/useProject';
import { listFilledSectionKeys } from '@/lib/report/sectionRegistry';
import { formatCount } from '@/lib/text/phrases';

export function ExportHubCard(): ReactElement {
  const openScreen = useOpenProjectScreen();
  const sectionCount = useProjectSelector((data) => listFilledSectionKeys(data).length);
  return (
    <LinkCard
      icon={FileText}
      title="Export"
      value={formatCount(sectionCount, 'section')}
      onPress={() => openScreen('export')}
    />
  );
}
