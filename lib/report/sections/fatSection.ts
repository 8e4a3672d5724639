import { indexById } from '@/lib/db/rows';
import { HEADING_LABELS, NO_RESULT } from '@/lib/fat/fat';
import type { FatItem } from '@/lib/fat/fat';
import { groupByHeading, listDevicesWithItems } from '@/lib/fat/itemGroups';
import type { DeviceWithItems } from '@/lib/fat/itemGroups';
import { describeExpectedValue } from '@/lib/fat/linkedChecks';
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
import { renderDetails, renderFigures, renderHeading } from '../parts/text';
import { renderTickBoxes } from '../parts/tickBoxes';
import type { SectionRenderer } from '../section';

const FAT_CSS = `
.fat-block { padding-left: 8px; border-left: 2px solid #111; }
.fat-result { display: flex; align-items: flex-start; gap: 8px; }
.fat-result > b { flex: none; padding: 0 4px; border-radius: 2px; background: #111; color: #fff; font-size: 9px; line-height: 14px; }
.fat-signatures { display: grid; grid-template-columns: 3fr 3fr 2fr; gap: 40px 16px; padding-top: 52px; }
.fat-signatures > div { padding-top: 3px; border-top: 1px solid #111; }
`;

const NOTE_COLUMNS = [
  { title: 'Note', width: 24 },
  { title: 'Tested', width: 16 },
];
const ITEM_COLUMNS = [
  { title: 'Check', width: 44 },
  { title: 'Result', width: 16 },
  ...NOTE_COLUMNS,
];
const FAILURE_COLUMNS = [
  { title: 'Device', width: 22 },
  { title: 'Check', width: 38 },
  ...NOTE_COLUMNS,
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
  return renderFigures([
    { label: 'Checks', value: formatNumber(counts.total) },
    ...RESULTS.map((result) => ({
      label: RESULT_LABELS[result].status,
      value: isBlank ? NO_BREAK_SPACE : formatNumber(counts[result]),
    })),
  ]);
}

function renderItemText(item: FatItem, { channelsById }: SheetContext): Html {
  return html`<div>${item.text}${renderDetails(describeExpectedValue(item, channelsById))}</div>`;
}

function renderNoteCells({ note, testedAt }: FatItem): TableRow['cells'] {
  return [note, renderDetails(testedAt && formatDateTime(testedAt))];
}

function renderResult(item: FatItem): Html {
  const boxes = RECORDED_RESULTS.map((result) => ({
    label: RESULT_LABELS[result].action,
    isTicked: item.result === result,
  }));
  return html`<div class="fat-result">
    ${renderTickBoxes(boxes)}${item.result === 'fail' && html`<b>FAIL</b>`}
  </div>`;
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
            ...renderNoteCells(item),
          ],
        };
      }),
  );
  if (rows.length === 0) return null;
  return [
    renderHeading('Failures', formatCount(rows.length, 'check')),
    renderTable({ columns: FAILURE_COLUMNS, rows }),
  ];
}

/** Every row of a program block repeats `blockName`, so that it reads alone after a page break. */
function buildItemRow(item: FatItem, blockName: string | null, context: SheetContext): TableRow {
  const text = renderItemText(item, context);
  const check = blockName ? html`<div class="fat-block"><b>${blockName}</b>${text}</div>` : text;
  return { cells: [check, renderResult(item), ...renderNoteCells(item)] };
}

function renderDevice({ device, items }: DeviceWithItems, context: SheetContext): Blocks {
  if (items.length === 0) return null;
  const groups = groupByHeading(items).map(({ heading, blocks }) => ({
    title: HEADING_LABELS[heading],
    detail: renderDetails(device.name),
    rows: blocks.flatMap((block) =>
      block.items.map((item) => buildItemRow(item, block.name, context)),
    ),
  }));
  const progress = context.isBlank
    ? formatCount(items.length, 'check')
    : describeProgress(countResults(items));
  return [
    renderHeading(device.name, progress),
    renderTable({ columns: ITEM_COLUMNS, groups, hasSingleHead: true }),
  ];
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
        renderFailures(devices, context),
        devices.map((device) => renderDevice(device, context)),
      ],
      SIGNATURE_LINES,
    );
  },
};
