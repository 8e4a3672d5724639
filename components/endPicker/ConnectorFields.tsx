import type { ReactElement } from 'react';
import { ConnectorBrowser } from '@/components/catalog/ConnectorBrowser';
import { Card } from '@/components/ui/Card';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { StepperField } from '@/components/ui/StepperField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { EndForm } from '@/hooks/cables/useEndForm';
import { useCatalog } from '@/hooks/useCatalog';
import { replaceConnector } from '@/lib/cables/endForm';
import { CONNECTOR_COUNT_LIMITS } from '@/lib/cables/limits';
import { SPACING } from '@/theme/metrics';
import { FerruleFields } from './FerruleFields';
import { UsedEnds } from './UsedEnds';

interface ConnectorFieldsProps {
  form: EndForm;
  cableSpecId: string | null;
  onStepChange(): void;
}

export function ConnectorFields({
  form,
  cableSpecId,
  onStepChange,
}: ConnectorFieldsProps): ReactElement {
  const catalog = useCatalog();
  const { errors, patchValues } = form;
  const { connectorId, gender, hasFerrules } = form.values;
  const acceptsFerrules = catalog.connectors.findById(connectorId)?.hasScrewTerminals;

  return (
    <>
      <ConnectorBrowser
        value={{ connectorId, gender }}
        onChange={(choice) => patchValues(replaceConnector(form.values, choice, catalog))}
        onChooseFerrule={() => patchValues({ kind: 'ferrule' })}
        onStepChange={onStepChange}
        shortcuts={<UsedEnds onPick={form.submitEnd} />}
      />
      <FieldMessage error={errors.gender?.message} />
      {acceptsFerrules ? (
        <Card
          style={{ paddingTop: SPACING.xs, paddingBottom: hasFerrules ? SPACING.md : SPACING.xs }}
        >
          <SwitchRow
            label="Ferrules on the wires"
            value={hasFerrules}
            onChange={(value) => patchValues({ hasFerrules: value })}
          />
          {hasFerrules ? <FerruleFields form={form} cableSpecId={cableSpecId} /> : null}
        </Card>
      ) : null}
    </>
  );
}

export function ConnectorCountField({ form }: { form: EndForm }): ReactElement {
  return (
    <StepperField
      label="Connectors on this end"
      {...CONNECTOR_COUNT_LIMITS}
      value={form.values.connectorCount}
      onChangeText={(connectorCount) => form.patchValues({ connectorCount })}
      error={form.errors.connectorCount?.message}
      hint="More than one makes a Y lead or a fan-out."
    />
  );
}
