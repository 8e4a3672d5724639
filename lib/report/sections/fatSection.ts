import { indexById } from '@/lib/db/rows';
import { HEADING_LABELS, NO_RESULT } from '@/lib/fat/fat';
import type { FatItem } from '@/lib/fat/fat';
import { groupByHeading, listDevicesWithItems } from '@/lib/fat/itemGroups';
import type { DeviceWithItems } from '@/lib/fat/itemGroups';
import { describeExpectedValue, needsRetest } from '@/lib/fat/linkedChecks';
import type { ChannelsById } from '@/lib/fat/linkedChecks';
import {
  countResults,
  describeProgress,
  RECORDED_RESULTS,
  RESULT_LABELS,
  RESULTS,
} from '@/lib/fat/results';
import { formatDateTime } from '@/lib/text/dates';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { formatNumber } from '@/lib/units/number';
import { keepWithPrevious } from '../blocks';
import type { Blocks } from '../blocks';
import { html } from '../html';
import type { Html } from '../html';
import { renderTable } from '../parts/table';
import type { TableRow } from '../parts/table';
import { renderDetails, renderNotice, renderStatistics, renderSubsection } from '../parts/text';
import { renderTickBox } from '../parts/tickBoxes';
import type { SectionRenderer } from '../section';

const FAT_CSS = `
.fat-block { padding-left: 8px; border-left: 1.75pt solid #111; }
.fat-result { display: flex; justify-content: space-between; padding-top: 1px; }
.fat-badge { margin-right: 6px; padding: 1px 4px; border-radius: 2px; background: #111; color: #fff; font-size: 10px; }
.fat-signatures { display: grid; grid-template-columns: 3fr 3fr 2fr; gap: 36px 16px; padding-top: 36px; }
.fat-signatures > div { padding-top: 3px; border-top: 1px solid #111; }
`;

const ITEM_COLUMNS = [
  { title: 'Check', width: 42 },
  { title: 'Result', width: 21 },
  { title: 'Note', width: 20 },
  { title: 'Tested', width: 17 },
];
const FAILURE_COLUMNS = [
  { title: 'Device', width: 18 },
  { title: 'Check', width: 35 },
  { title: 'Note', width: 30 },
  { title: 'Tested', width: 17 },
];

const SIGNATURE_LINES = html`<div class="fat-signatures">
  ${['Tester', 'Witness'].map(
    (role) =>
      html`<div><b>${role}</b></div>
        <div>Signature</div>
        <div>Date</div>`,
  )}
</div>`;

/** Keeps the height of a figure that is filled in by hand. */
const NO_BREAK_SPACE = '\u00A0';

interface SheetContext {
  channelsById: ChannelsById;
  isBlank: boolean;
}

function renderCounts(items: readonly FatItem[], { isBlank }: SheetContext): Html {
  const counts = countResults(items);
  return renderStatistics([
    { label: 'Checks', value: formatNumber(counts.total) },
    ...RESULTS.map((result) => ({
      label: RESULT_LABELS[result].status,
      value: isBlank ? NO_BREAK_SPACE : formatNumber(counts[result]),
    })),
  ]);
}

function countRetests(items: readonly FatItem[], { channelsById }: SheetContext): number {
  return items.filter((item) => needsRetest(item, channelsById)).length;
}

function renderRetestNotice(items: readonly FatItem[], context: SheetContext): Blocks {
  const retestCount = countRetests(items, context);
  if (retestCount === 0) return null;
  return renderNotice({
    lead: `${formatCount(retestCount, 'check')} to retest.`,
    message: 'An amp channel was changed after it passed.',
  });
}

function renderBadge(item: FatItem, { channelsById }: SheetContext): Html | false {
  if (item.result === 'fail') return html`<b class="fat-badge">FAIL</b>`;
  return needsRetest(item, channelsById) && html`<b class="fat-badge">RETEST</b>`;
}

function renderItemText(item: FatItem, { channelsById }: SheetContext): Html {
  return html`<div>${item.text}${renderDetails(describeExpectedValue(item, channelsById))}</div>`;
}

function renderTestTime({ testedAt }: FatItem): Html[] {
  return renderDetails(testedAt && formatDateTime(testedAt));
}

function renderResult(item: FatItem): Html {
  const boxes = RECORDED_RESULTS.map((result) =>
    renderTickBox(item.result === result, RESULT_LABELS[result].action),
  );
  return html`<div class="fat-result">${boxes}</div>`;
}

function renderFailures(devices: readonly DeviceWithItems[], context: SheetContext): Blocks {
  const rows = devices.flatMap(({ device, items }) =>
    groupByHeading(items.filter((item) => item.result === 'fail'))
      .flatMap(({ blocks }) => blocks.flatMap((block) => block.items))
      .map((item) => {
        const location = renderDetails(
          joinDetails(HEADING_LABELS[item.heading], item.programBlock),
        );
        return {
          cells: [
            html`<b>${device.name}</b>${location}`,
            renderItemText(item, context),
            item.note,
            renderTestTime(item),
          ],
        };
      }),
  );
  return renderSubsection(
    { title: 'Failures', detail: formatCount(rows.length, 'check') },
    renderTable({ columns: FAILURE_COLUMNS, rows }),
  );
}

/** Every row of a program block repeats `blockName`, so that it reads alone after a page break. */
function buildItemRow(item: FatItem, blockName: string | null, context: SheetContext): TableRow {
  const text = renderItemText(item, context);
  const check = blockName ? html`<div class="fat-block"><b>${blockName}</b>${text}</div>` : text;
  const note = [renderBadge(item, context), item.note];
  return { cells: [check, renderResult(item), note, renderTestTime(item)] };
}

function renderDevice({ device, items }: DeviceWithItems, context: SheetContext): Blocks {
  const groups = groupByHeading(items).map(({ heading, blocks }) => ({
    title: HEADING_LABELS[heading],
    detail: html`<span class="muted">${device.name}</span>`,
    rows: blocks.flatMap((block) =>
      block.items.map((item) => buildItemRow(item, block.name, context)),
    ),
  }));
  const retestCount = countRetests(items, context);
  const progress = context.isBlank
    ? formatCount(items.length, 'check')
    : joinDetails(
        describeProgress(countResults(items)),
        retestCount > 0 && `${retestCount} to retest`,
      );
  return renderSubsection(
    { title: device.name, detail: progress },
    renderTable({ columns: ITEM_COLUMNS, groups, hasSingleHead: true }),
  );
}

export const fatSection: SectionRenderer = {
  css: FAT_CSS,
  render({ data, options: { isFatBlank: isBlank = false } }) {
    const context = { channelsById: indexById(data.ampChannels), isBlank };
    const fatItems = isBlank
      ? data.fatItems.map((item) => ({ ...item, ...NO_RESULT }))
      : data.fatItems;
    const devices = listDevicesWithItems({ fatDevices: data.fatDevices, fatItems });
    return keepWithPrevious(
      [
        renderCounts(fatItems, context),
        renderRetestNotice(fatItems, context),
        renderFailures(devices, context),
        devices.map((device) => renderDevice(device, context)),
      ],
      renderSubsection({ title: 'Sign-off' }, SIGNATURE_LINES),
    );
  },
};
