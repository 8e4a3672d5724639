import type { ReactElement } from 'react';
import type { Option } from '@/components/ui/option';
import { SelectField } from '@/components/ui/SelectField';
import type { ImportSession } from '@/hooks/schedule/useImportSession';
import { useCatalog } from '@/hooks/useCatalog';
import { guessLayout } from '@/lib/schedule/guessLayout';
import { truncateText } from '@/lib/schedule/wording';
import { joinDetails } from '@/lib/text/phrases';

const OFFERED_RECORD_COUNT = 12;

export function HeaderField({ session }: { session: ImportSession }): ReactElement {
  const catalog = useCatalog();
  const { table, layout, setLayout } = session;
  const offeredRecords = table.records.slice(0, (layout.headerIndex ?? 0) + OFFERED_RECORD_COUNT);
  const options: Option<number | null>[] = [
    { value: null, label: 'None', description: 'Every line is a cable' },
    ...offeredRecords.map(({ line, cells }, index) => ({
      value: index,
      label: `Line ${line}`,
      description: truncateText(joinDetails(...cells)),
    })),
  ];

  function changeHeader(headerIndex: number | null): void {
    if (headerIndex !== layout.headerIndex) setLayout(guessLayout(table, catalog, headerIndex));
  }

  return (
    <SelectField
      label="Heading row"
      options={options}
      value={layout.headerIndex}
      onChange={changeHeader}
    />
  );
}
