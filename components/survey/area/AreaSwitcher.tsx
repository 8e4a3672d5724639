import type { ReactElement } from 'react';
import { SelectSheet } from '@/components/ui/SelectField';
import { useEnsureArea } from '@/hooks/survey/useOpenArea';
import { useSurvey } from '@/hooks/survey/useSurvey';
import { describeAnswered } from '@/lib/survey/area';

interface AreaSwitcherProps {
  areaId: string;
  onSelect(areaId: string): void;
  onClosed(): void;
}

export function AreaSwitcher({ areaId, onSelect, onClosed }: AreaSwitcherProps): ReactElement {
  const ensureArea = useEnsureArea();
  const options = useSurvey().areas.map(({ id, name, items }) => ({
    value: id,
    label: name,
    description: describeAnswered(items),
  }));
  return (
    <SelectSheet
      title="Switch room"
      options={options}
      value={areaId}
      onChange={(nextAreaId) => ensureArea(nextAreaId, onSelect)}
      onClosed={onClosed}
    />
  );
}
