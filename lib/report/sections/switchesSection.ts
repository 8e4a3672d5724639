import { chunk } from 'es-toolkit';
import {
  BLOCK_HEIGHT,
  BOLT_PATH,
  layOutPortMap,
  PORT_LABEL_FONT_SIZE,
} from '@/lib/switches/portMap';
import type { PortBlock, PortCell } from '@/lib/switches/portMap';
import { listSwitchPlans } from '@/lib/switches/switchPlans';
import type { Port, SwitchPlan } from '@/lib/switches/switchPlans';
import type { VlanColours } from '@/lib/switches/vlans';
import { describeAddressConflict, describePortTotals } from '@/lib/switches/wording';
import type { Blocks } from '../blocks';
import { keepWithNext } from '../blocks';
import { html } from '../html';
import type { Html } from '../html';
import { renderTable } from '../parts/table';
import { renderHeading, renderNotice, renderProse } from '../parts/text';
import type { SectionRenderer } from '../section';

const BLOCKS_PER_ROW = 2;

const SWITCHES_CSS = `
.switches-panel { display: flex; align-items: flex-end; justify-content: center; gap: 12px; margin-bottom: 4px; padding: 8px; border: 1px solid #111; border-radius: 6px; }
.switches-panel > div { min-width: 0; }
.switches-panel svg { width: 100%; fill: #111; text-anchor: middle; }
.switches-key { display: flex; justify-content: space-between; padding-bottom: 4px; }
.switches-notes { display: block; padding-top: 6px; }
`;

/** A row that is too wide at this scale shrinks to fit the page. */
const MAP_SCALE = 1.3;

function renderJack(cell: PortCell, vlanColours: VlanColours): Html {
  const { port, label, centreX, jack, vlanFontSize } = cell;
  return html`<g transform="translate(${centreX} 0)">
    <text y="${jack.labelY}" font-size="${PORT_LABEL_FONT_SIZE}" fill="#555">${label}</text>
    <path
      d="${jack.path}"
      fill="${vlanColours.get(port.vlan) ?? 'none'}"
      stroke="#111"
      stroke-width="0.8"
    />
    <text y="${jack.vlanY}" font-size="${vlanFontSize}">${port.vlan}</text>
    ${port.poe && html`<path d="${BOLT_PATH}" transform="translate(0 ${jack.boltY})" />`}
  </g>`;
}

function renderBlock({ prefix, width, cells }: PortBlock, vlanColours: VlanColours): Html {
  const jacks = cells.map((cell) => renderJack(cell, vlanColours));
  return html`<div class="mono" style="width: ${Math.round(width * MAP_SCALE)}px">
    ${prefix}<svg viewBox="0 0 ${width} ${BLOCK_HEIGHT}">${jacks}</svg>
  </div>`;
}

function renderPortMap({ ports, vlanColours }: SwitchPlan): Blocks {
  if (ports.length === 0) return renderProse('No ports are listed.');
  const blocks = layOutPortMap(ports).map((block) => renderBlock(block, vlanColours));
  return [
    chunk(blocks, BLOCKS_PER_ROW).map((row) => html`<div class="switches-panel keep">${row}</div>`),
    html`<small class="switches-key">
      <span>The number in a port is its VLAN. A bolt marks PoE.</span>
      <span>${describePortTotals(ports)}</span>
    </small>`,
  ];
}

function renderPortTable(ports: readonly Port[]): Blocks {
  return renderTable({
    columns: [
      { title: 'Port', width: 1.4 },
      { title: 'VLAN', width: 1 },
      { title: 'PoE', width: 1 },
      { title: 'Description', width: 6 },
    ],
    rows: ports.map(({ port, vlan, poe, desc }) => ({
      cells: [html`<span class="mono">${port}</span>`, vlan, poe && 'PoE', desc],
    })),
  });
}

function renderSwitch(plan: SwitchPlan): Blocks {
  const { name, mgmtIp, programmingNotes } = plan.networkSwitch;
  const notes = renderProse(programmingNotes);
  return [
    renderHeading(name, mgmtIp && html`Management address <span class="mono">${mgmtIp}</span>`),
    renderPortMap(plan),
    plan.conflictingSwitch &&
      renderNotice({ message: describeAddressConflict(plan.conflictingSwitch) }),
    notes.length > 0 && [
      keepWithNext(html`<b class="switches-notes">Programming notes</b>`),
      notes,
    ],
    renderPortTable(plan.ports),
  ];
}

export const switchesSection: SectionRenderer = {
  css: SWITCHES_CSS,
  render: ({ data }) => listSwitchPlans(data).map(renderSwitch),
};
