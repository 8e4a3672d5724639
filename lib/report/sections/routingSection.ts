import { chunk } from 'es-toolkit';
import { groupRoutes } from '@/lib/routing/routeGroups';
import type { LinkedRoute } from '@/lib/routing/routeGroups';
import { SIGNAL_LABELS } from '@/lib/routing/signals';
import { html } from '../html';
import type { Html } from '../html';
import { renderDetails } from '../parts/text';
import type { SectionRenderer } from '../section';

/** A larger group repeats its source, so that every page shows where its routes come from. */
const ROUTES_PER_FLOW = 8;

const ROUTING_CSS = `
.routing-flow { display: grid; grid-template-columns: minmax(0, 27fr) minmax(0, 73fr); align-items: start; padding-top: 6px; }
.routing-node { align-self: start; margin-bottom: 4px; padding: 8px 10px; border: 1px solid #111; border-radius: 5px; }
.routing-source { background: #e6e6e6; font-weight: 700; }
.routing-branch { display: grid; grid-template-columns: 20px minmax(0, 2fr) minmax(0, 5fr); }
.routing-stem { height: 18px; }
.routing-branch:first-child > .routing-stem { border-bottom: 1px solid #111; }
.routing-wire { display: flex; flex-direction: column; font-size: 11px; }
.routing-wire > div { padding: 0 10px; border-left: 1px solid #111; }
.routing-signal { height: 18px; border-bottom: 1px solid #111; }
.routing-cable { flex: 1 0 auto; min-height: 26px; }
.routing-branch:first-child .routing-signal, .routing-branch:last-child .routing-cable { padding-left: 11px; border-left: 0; }
.routing-wire > svg { flex: none; align-self: flex-end; margin: -4.5px 0 -3.5px; }
`;

function renderBranch({ route, cableLabel }: LinkedRoute): Html {
  return html`<div class="routing-branch">
    <div class="routing-stem"></div>
    <div class="routing-wire">
      <div class="routing-signal">${SIGNAL_LABELS[route.signal]}</div>
      <svg width="8" height="8"><path d="M0 0l8 4-8 4z" /></svg>
      <div class="routing-cable mono">${cableLabel}</div>
    </div>
    <div class="routing-node"><b>${route.destination}</b>${renderDetails(route.note)}</div>
  </div>`;
}

function renderFlow(source: string, routes: readonly LinkedRoute[]): Html {
  return html`<div class="routing-flow keep-together">
    <div class="routing-node routing-source">${source}</div>
    <div>${routes.map(renderBranch)}</div>
  </div>`;
}

export const routingSection: SectionRenderer = {
  css: ROUTING_CSS,
  render: ({ data }) =>
    groupRoutes(data).map(({ source, routes }) =>
      chunk(routes, ROUTES_PER_FLOW).map((flowRoutes) => renderFlow(source, flowRoutes)),
    ),
};
