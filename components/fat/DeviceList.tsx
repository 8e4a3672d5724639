import { countBy } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { IconDrawing } from '@/components/ui/EmptyState';
import { toOptions } from '@/components/ui/option';
import { ListBody } from '@/components/ui/screen/ListBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRowAboveKeyboard } from '@/hooks/fat/useRowAboveKeyboard';
import { useSheetView } from '@/hooks/fat/useSheetView';
import type { ResultFilter } from '@/hooks/fat/useSheetView';
import { useProjectRows } from '@/hooks/useProject';
import { indexById } from '@/lib/db/rows';
import { describeExpectedValue, needsRetest } from '@/lib/fat/linkedChecks';
import { countResults } from '@/lib/fat/results';
import type { SheetRow } from '@/lib/fat/sheetRows';
import { DeviceRow } from './DeviceRow';
import { BlockRow, FooterRow, HeadingRow } from './GroupRows';
import { ItemRow } from './ItemRow';
import type { NoteState } from './ItemRow';
import { SummaryCard } from './SummaryCard';

const FILTER_OPTIONS = toOptions<ResultFilter>({
  all: 'All',
  untested: 'Untested',
  fail: 'Failed',
});

const LIST_PROPS = { getItemType: (row: SheetRow) => row.type };

export function DeviceList(): ReactElement {
  const items = useProjectRows('fatItems');
  const channels = useProjectRows('ampChannels');
  const channelsById = useMemo(() => indexById(channels), [channels]);
  const retestItems = items.filter((item) => needsRetest(item, channelsById));
  const retestCountsByDeviceId = countBy(retestItems, (item) => item.fatDeviceId);
  const { rows, filter, applyFilter, toggleDevice } = useSheetView(retestItems);
  const [note, setNote] = useState<{ itemId: string; state: NoteState } | null>(null);
  const changeNoteState = useCallback(
    (itemId: string, state: NoteState) => setNote(state === 'closed' ? null : { itemId, state }),
    [],
  );
  const listRef = useRowAboveKeyboard<SheetRow>(rows.findIndex(({ id }) => id === note?.itemId));

  function changeFilter(nextFilter: ResultFilter): void {
    applyFilter(nextFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderRow(row: SheetRow): ReactElement {
    switch (row.type) {
      case 'device':
        return (
          <DeviceRow
            {...row.counts}
            device={row.device}
            retestCount={retestCountsByDeviceId[row.id] ?? 0}
            isExpanded={row.isExpanded}
            onToggle={toggleDevice}
          />
        );
      case 'heading':
        // The Failed filter hides untested items, so it must not offer to pass them.
        return <HeadingRow {...row} untestedCount={filter === 'fail' ? 0 : row.untestedCount} />;
      case 'block':
        return <BlockRow name={row.name} />;
      case 'item':
        return (
          <ItemRow
            item={row.item}
            isInBlock={row.isInBlock}
            expectedText={describeExpectedValue(row.item, channelsById)}
            noteState={note?.itemId === row.id ? note.state : 'closed'}
            onChangeNoteState={changeNoteState}
          />
        );
      case 'footer':
        return <FooterRow deviceId={row.deviceId} />;
    }
  }

  return (
    <ListBody
      toolbar={
        <SegmentedControl
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={changeFilter}
        />
      }
      listHeader={<SummaryCard {...countResults(items)} />}
      items={rows}
      renderItem={renderRow}
      rowGap={0}
      listRef={listRef}
      listProps={LIST_PROPS}
      emptyState={{
        drawing: <IconDrawing icon={CircleCheck} />,
        title: filter === 'fail' ? 'No failures' : 'Nothing left to test',
        message: filter === 'fail' ? 'No check is marked Fail.' : 'Every check has a result.',
        action: { label: 'Show all', onPress: () => applyFilter('all') },
      }}
    />
  );
}
