import Copy from 'lucide-react-native/icons/copy';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { LinkCard } from '@/components/ui/LinkCard';
import { SelectSheet } from '@/components/ui/SelectField';
import type { StandardsForm } from '@/hooks/standards/useStandardsForm';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useDatabase } from '@/hooks/useDatabase';
import { useOverlays } from '@/hooks/useOverlays';
import { useProject } from '@/hooks/useProject';
import { countStandards, listProjectStandards } from '@/lib/standards/standards';
import { toStandardsValues } from '@/lib/standards/standardsForm';
import { formatCount, joinDetails } from '@/lib/text/phrases';

/** Fills the form from another project. It renders nothing while no other project has standards. */
export function CopyStandardsButton({ form }: { form: StandardsForm }): ReactElement | null {
  const { id: projectId, lengthUnit } = useProject();
  const { repository } = useDatabase();
  const { showToast } = useOverlays();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stored = useAsyncValue(
    useCallback(() => repository.read(listProjectStandards), [repository]),
  );
  const sources =
    stored.status === 'ready' ? stored.value.filter(({ project }) => project.id !== projectId) : [];
  if (sources.length === 0) return null;

  function copyStandards(sourceProjectId: string): void {
    const source = sources.find(({ project }) => project.id === sourceProjectId);
    if (!source) return;
    form.patchValues(toStandardsValues(source, lengthUnit));
    showToast({
      message: `Copied from ${source.project.name}. Save to keep them.`,
    });
  }

  return (
    <>
      <LinkCard
        icon={Copy}
        title="Copy from another project"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <SelectSheet
          title="Replace with the standards of"
          options={sources.map((source) => ({
            value: source.project.id,
            label: source.project.name,
            description: joinDetails(
              source.project.client,
              formatCount(countStandards(source), 'standard'),
            ),
          }))}
          value={null}
          onChange={copyStandards}
          onClosed={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
