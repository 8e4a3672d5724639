import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { WheelField } from '@/components/ui/WheelField';
import type { EndForm } from '@/hooks/cables/useEndForm';
import { useCatalog } from '@/hooks/useCatalog';
import { FERRULE_AWG_LIMITS, FERRULE_CONDUCTOR_LIMITS } from '@/lib/cables/limits';
import { describeFerruleSize } from '@/lib/cables/wording';
import { suggestFerrules } from '@/lib/catalog/gauge';
import { formatCount } from '@/lib/text/phrases';

export function FerruleFields({
  form,
  cableSpecId,
}: {
  form: EndForm;
  cableSpecId: string | null;
}): ReactElement {
  const spec = useCatalog().cableSpecs.findById(cableSpecId);
  const suggestion = spec ? suggestFerrules(spec) : null;
  const { errors, patchValues } = form;
  const { ferruleAwg, ferruleConductors } = form.values;
  return (
    <>
      {suggestion ? (
        <ChipRow wrap>
          <Chip
            label={`Match the cable: ${suggestion.count} × ${suggestion.awg} AWG`}
            onPress={() =>
              patchValues({ ferruleAwg: suggestion.awg, ferruleConductors: suggestion.count })
            }
          />
        </ChipRow>
      ) : null}
      <Columns minColumnWidth={110}>
        <WheelField
          label="AWG"
          {...FERRULE_AWG_LIMITS}
          value={ferruleAwg}
          onChange={(value) => patchValues({ ferruleAwg: value })}
          error={errors.ferruleAwg?.message}
          hint={ferruleAwg === null ? undefined : describeFerruleSize(ferruleAwg)}
        />
        <WheelField
          label="Conductors"
          {...FERRULE_CONDUCTOR_LIMITS}
          value={ferruleConductors}
          onChange={(value) => patchValues({ ferruleConductors: value })}
          error={errors.ferruleConductors?.message}
          hint={
            ferruleConductors === null
              ? undefined
              : `${formatCount(ferruleConductors, 'ferrule')} on this end`
          }
        />
      </Columns>
    </>
  );
}
