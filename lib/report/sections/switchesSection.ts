import { chunk } from 'es-toolkit';
import {
  BLOCK_HEIGHT,
  BOLT_PATH,
  layOutPortMap,
  PORT_LABEL_FONT_SIZE,
} from '@/lib/switches/portMap';
import type { PortBlock, PortCell } from '@/lib/switches/portMap';
import { listPortNames } from '@/lib/switches/portNames';
import { listSwitchPlans } from '@/lib/switches/switchPlans';
import type { Port, SwitchPlan } from '@/lib/switches/switchPlans';
import type { VlanColours } from '@/lib/switches/vlans';
import {
  describeAddressConflict,
  describePortNames,
  describePortTotals,
} from '@/lib/switches/wording';
import type { Blocks } from '../blocks';
import { flattenBlocks, keepWithNext } from '../blocks';
import { html } from '../html';
import type { Html } from '../html';
import { renderTable } from '../parts/table';
import { renderSubsection, renderNotice, renderParagraphs } from '../parts/text';
import type { SectionRenderer } from '../section';

/** Enough for 48 ports and their uplinks. */
const BLOCKS_PER_ROW = 3;
const MAX_PORTS_PER_LIST = 32;

/** A longer label would overprint its neighbours. The port list has the whole name. */
const MAX_JACK_LABEL_LENGTH = 4;

const SWITCHES_CSS = `
.switches-panel { display: flex; align-items: flex-end; justify-content: center; gap: 12px; margin-bottom: 4px; padding: 8px; border: 1px solid #111; border-radius: 6px; }
.switches-panel > div { min-width: 0; }
.switches-panel svg { width: 100%; fill: #111; text-anchor: middle; }
.switches-key { display: flex; justify-content: space-between; padding-bottom: 4px; }
.switches-list { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 20px; padding-bottom: 6px; }
`;

/** A row that is too wide at this scale shrinks to fit the page. */
const MAP_SCALE = 1.3;

function renderJack(cell: PortCell, vlanColours: VlanColours): Html {
  const { port, label, centreX, jack, vlanFontSize } = cell;
  const shortLabel = [...label].slice(0, MAX_JACK_LABEL_LENGTH);
  return html`<g transform="translate(${centreX} 0)">
    <text y="${jack.labelY}" font-size="${PORT_LABEL_FONT_SIZE}" fill="#555">${shortLabel}</text>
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
  if (ports.length === 0) return renderParagraphs('No ports are listed.');
  const blocks = layOutPortMap(ports).map((block) => renderBlock(block, vlanColours));
  return [
    chunk(blocks, BLOCKS_PER_ROW).map(
      (row) => html`<div class="switches-panel keep-together">${row}</div>`,
    ),
    html`<small class="switches-key">
      <span>The number in a port is its VLAN. A bolt marks PoE.</span>
      <span>${describePortTotals(ports)}</span>
    </small>`,
  ];
}

function renderPortTable(ports: readonly Port[]): Blocks {
  return renderTable({
    columns: [
      { title: 'Port', width: 2 },
      { title: 'VLAN', width: 1.3 },
      { title: 'PoE', width: 1.1 },
      { title: 'Description', width: 4.4 },
    ],
    rows: ports.map(({ port, vlan, poe, desc }) => ({
      cells: [html`<span class="mono">${port}</span>`, vlan, poe && 'PoE', desc],
    })),
  });
}

/** Two tables side by side, so that a 24-port switch takes less than a page. */
function renderPortList(switchName: string, ports: readonly Port[]): Html {
  const halves = chunk(ports, Math.ceil(ports.length / 2)).map(
    (half) => html`<div>${flattenBlocks(renderPortTable(half))}</div>`,
  );
  return html`<div class="keep-together">
    <h4>${switchName}, ${describePortNames(listPortNames(ports))}</h4>
    <div class="switches-list">${halves}</div>
  </div>`;
}

/** Splits `ports` evenly, so that a few uplinks never get a list, or a page, of their own. */
function splitPorts(ports: readonly Port[]): Port[][] {
  const listCount = Math.ceil(ports.length / MAX_PORTS_PER_LIST);
  return listCount === 0 ? [] : chunk(ports, Math.ceil(ports.length / listCount));
}

function renderSwitch(plan: SwitchPlan): Blocks {
  const { name, mgmtIp, programmingNotes } = plan.networkSwitch;
  const detail = mgmtIp && html`Management address <span class="mono">${mgmtIp}</span>`;
  return renderSubsection({ title: name, detail }, [
    renderPortMap(plan),
    plan.conflictingSwitch &&
      renderNotice({ message: describeAddressConflict(plan.conflictingSwitch) }),
    flattenBlocks([
      keepWithNext(html`<h4>Programming notes</h4>`),
      renderParagraphs(programmingNotes),
    ]),
    splitPorts(plan.ports).map((ports) => renderPortList(name, ports)),
  ]);
}

export const switchesSection: SectionRenderer = {
  css: SWITCHES_CSS,
  render: ({ data }) => listSwitchPlans(data).map(renderSwitch),
};
