import { clamp, range } from 'es-toolkit';
import { describeGear } from '@/lib/rack/gear';
import type { Gear } from '@/lib/rack/gear';
import type { RackPlan } from '@/lib/rack/rackPlan';
import { joinDetails } from '@/lib/text/phrases';
import type { Blocks } from '../blocks';
import { html } from '../html';
import type { Html } from '../html';
import { renderSubsection } from '../parts/text';

/** A panel is 19 in wide, and 1 RU is 1.75 in high. */
const PANEL_ASPECT_RATIO = 19 / 1.75;

// In CSS pixels. At the smallest unit height, a 48 RU rack fits on one page.
const MAX_RACK_HEIGHT = 816;
const MIN_UNIT_HEIGHT = 17;
const MAX_UNIT_HEIGHT = 28;
const TWO_LINE_HEIGHT = 24;

/** A longer name may be cut short on its panel, so it is also printed in full beside it. */
const MAX_PANEL_NAME_LENGTH = 22;

export const RACK_ELEVATION_CSS = `
.rack-row { display: flex; break-inside: avoid; }
.rack-rail { flex: none; display: flex; flex-direction: column; justify-content: space-around; width: 20px; border: solid #111; border-width: 0 1px; background: #ddd; font-size: 8px; line-height: 10px; text-align: center; }
.rack-panel { flex: none; display: flex; align-items: center; gap: 6px; padding: 0 4px; border: solid #111; border-width: 0 0 1px; }
.rack-panel b { flex: 1; overflow: hidden; font-size: 11px; line-height: 14px; text-align: center; text-overflow: ellipsis; white-space: nowrap; }
.rack-panel i { flex: none; width: 5px; height: 5px; border-radius: 50%; background: #111; }
.rack-top > .rack-rail, .rack-top > .rack-panel { border-top-width: 1px; }
.rack-bottom > .rack-rail { border-bottom-width: 1px; }
.rack-details { align-self: center; padding-left: 10px; font-size: 11px; line-height: 12px; }
.rack-condensed { font-size: 8px; line-height: 8px; }
.rack-side { float: right; clear: right; width: 140px; margin: 0 0 6px 8px; background: #f7f7f7; }
.rack-end { clear: both; }
`;

function describeMounting(gear: Gear): string {
  return joinDetails(`${gear.ru} RU`, describeGear(gear), !gear.rackScrews && 'no screws');
}

function renderZeroRuGear(gear: Gear): Html {
  return html`<div class="card keep-together rack-side">
    <small>Beside the rack</small><b>${gear.name}</b><small>${describeMounting(gear)}</small>
  </div>`;
}

function renderMountedGear(gear: Gear, topRu: number, totalRu: number): Html {
  const unitHeight = clamp(Math.floor(MAX_RACK_HEIGHT / totalRu), MIN_UNIT_HEIGHT, MAX_UNIT_HEIGHT);
  const panelSize = `width:${unitHeight * PANEL_ASPECT_RATIO}px;min-height:${gear.ru * unitHeight}px`;
  const unitNumbers = range(gear.ru).map((offset) => html`<span>${topRu - offset}</span>`);
  const screw = gear.rackScrews && html`<i></i>`;
  const fullName = gear.name.length > MAX_PANEL_NAME_LENGTH && gear.name;
  // Wrapped text that is taller than the panel would stretch it out of scale.
  const detailsClass = fullName && gear.ru * unitHeight < TWO_LINE_HEIGHT && 'rack-condensed';
  return html`<div
    class="rack-row ${topRu === totalRu && 'rack-top'} ${topRu === gear.ru && 'rack-bottom'}"
  >
    <div class="rack-rail">${unitNumbers}</div>
    <div class="rack-panel" style="${panelSize}">${screw}<b>${gear.name}</b>${screw}</div>
    <div class="rack-rail"></div>
    <div class="rack-details ${detailsClass}">${joinDetails(fullName, describeMounting(gear))}</div>
  </div>`;
}

/** Draws the rack to scale, with its units numbered from the bottom. */
export function renderRackElevation({
  mountedGear,
  zeroRuGear,
  summary,
  roomName,
}: RackPlan): Blocks {
  const { totalRu } = summary;
  const blocks = zeroRuGear.map(renderZeroRuGear);
  let topRu = totalRu;
  for (const gear of mountedGear) {
    blocks.push(renderMountedGear(gear, topRu, totalRu));
    topRu -= gear.ru;
  }
  blocks.push(html`<div class="rack-end"></div>`);

  const fitsOnePage = totalRu * MIN_UNIT_HEIGHT <= MAX_RACK_HEIGHT;
  return renderSubsection(
    { title: 'Front elevation', detail: joinDetails(roomName, `${totalRu} RU, to scale`) },
    fitsOnePage ? html`<div>${blocks}</div>` : blocks,
  );
}
