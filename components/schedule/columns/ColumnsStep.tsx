import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toOptions } from '@/components/ui/option';
import type { Option } from '@/components/ui/option';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SelectSheet } from '@/components/ui/SelectField';
import { FIELD_LABELS } from '@/lib/schedule/fields';
import type { ScheduleField } from '@/lib/schedule/fields';
import { assignField, listColumnConflicts } from '@/lib/schedule/layout';
import type { ScheduleColumn } from '@/lib/schedule/layout';
import { describeColumnConflict } from '@/lib/schedule/wording';
import { SPACING } from '@/theme/metrics';
import { StepScreen } from '../StepScreen';
import type { StepFrame } from '../StepScreen';
import { ColumnCard, UNUSED_LABEL } from './ColumnCard';
import { DefaultFields } from './DefaultFields';
import { HeaderField } from './HeaderField';

const FIELD_OPTIONS: Option<ScheduleField | null>[] = [
  { value: null, label: UNUSED_LABEL },
  ...toOptions(FIELD_LABELS),
];

export function ColumnsStep({ frame, onNext }: { frame: StepFrame; onNext(): void }): ReactElement {
  const { session } = frame;
  const { columns, layout, setLayout } = session;
  const [openColumn, setOpenColumn] = useState<ScheduleColumn | null>(null);
  const usedCount = layout.fields.filter(Boolean).length;

  return (
    <>
      <StepScreen
        frame={frame}
        items={columns}
        rowGap={SPACING.sm}
        listHeader={
          <>
            {listColumnConflicts(columns, layout).map((conflict) => (
              <Notice key={conflict.field} message={describeColumnConflict(conflict)} />
            ))}
            <HeaderField session={session} />
            <DefaultFields session={session} />
            <SectionHeading
              title="What each column holds"
              value={`${usedCount} of ${columns.length} used`}
            />
          </>
        }
        renderItem={(column) => (
          <ColumnCard
            column={column}
            field={layout.fields[column.index] ?? null}
            onPress={() => setOpenColumn(column)}
          />
        )}
        footer={<Button label="Next" onPress={onNext} />}
      />
      {openColumn ? (
        <SelectSheet
          title={openColumn.name}
          options={FIELD_OPTIONS}
          value={layout.fields[openColumn.index] ?? null}
          onChange={(field) => setLayout(assignField(layout, openColumn.index, field))}
          onClosed={() => setOpenColumn(null)}
        />
      ) : null}
    </>
  );
}
