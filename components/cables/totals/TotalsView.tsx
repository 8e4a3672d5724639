import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ruler from 'lucide-react-native/icons/ruler';
import { useDeferredValue, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { useCatalog } from '@/hooks/useCatalog';
import { useProjectRows, useProjectSelector } from '@/hooks/useProject';
import { describeCables } from '@/lib/cableList/wording';
import type { Cable } from '@/lib/cables/cable';
import { readCableRating } from '@/lib/survey/cableRating';
import { sumCables } from '@/lib/totals/lengthTotals';
import { getTotalsOptions } from '@/lib/totals/partsLine';
import { buildPartsList } from '@/lib/totals/partsList';
import { formatLength } from '@/lib/units/length';
import { formatNumber } from '@/lib/units/number';
import { PartsCard } from './PartsCard';
import { TotalsSettingsFields } from './TotalsSettingsFields';

export function TotalsView({ cables }: { cables: readonly Cable[] }): ReactElement {
  const catalog = useCatalog();
  const options = useDeferredValue(useProjectSelector(useShallow(getTotalsOptions)));
  const { unit } = options;
  const sections = useMemo(
    () => buildPartsList(cables, catalog, options),
    [cables, catalog, options],
  );
  // The first section fills the screen, so the rest can wait until it has painted.
  const shownSections = useDeferredValue(sections, sections.slice(0, 1));
  const { pieceCount, length } = sumCables(cables);
  const { siteRequirement } = readCableRating(useProjectRows('surveyAnswers'));
  const estimatedCables = cables.filter((cable) => cable.estimated);

  return (
    <ScrollBody>
      <Card gap="md">
        <FigureRow
          figures={[
            { label: 'Rows', value: formatNumber(cables.length) },
            { label: 'Cables', value: formatNumber(pieceCount) },
            { label: 'Total length', value: formatLength(length, unit) },
          ]}
        />
        <TotalsSettingsFields key={unit} {...options} />
      </Card>
      {estimatedCables.length > 0 ? (
        <Notice
          icon={Ruler}
          lead={`${formatLength(sumCables(estimatedCables).length, unit)} is estimated.`}
          message={`Measure ${describeCables(estimatedCables)} first.`}
        />
      ) : null}
      {siteRequirement ? (
        <Notice
          tone="neutral"
          icon={ClipboardList}
          lead="Fire rating from the survey:"
          message={siteRequirement}
        />
      ) : null}
      {shownSections.map((section) => (
        <PartsCard key={section.id} section={section} />
      ))}
    </ScrollBody>
  );
}
