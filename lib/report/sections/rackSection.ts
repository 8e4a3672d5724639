import { listCircuitLines } from '@/lib/rack/circuits';
import type { CircuitPlan } from '@/lib/rack/circuits';
import { formatCurrent } from '@/lib/rack/current';
import { buildRackPlan } from '@/lib/rack/rackPlan';
import type { RackPlan } from '@/lib/rack/rackPlan';
import { describeUsableCurrent } from '@/lib/rack/rackSettings';
import { describePlugCounts, listRackFigures } from '@/lib/rack/rackSummary';
import { joinDetails } from '@/lib/text/phrases';
import type { Blocks } from '../blocks';
import { html } from '../html';
import { renderTable } from '../parts/table';
import { renderStatistics, renderSubsection, renderNotice } from '../parts/text';
import type { SectionRenderer } from '../section';
import { RACK_ELEVATION_CSS, renderRackElevation } from './rackElevation';

/** A taller elevation may need a page of its own, so the circuit split fills the first page. */
const MAX_FIRST_PAGE_RU = 20;

const SUMMARY_CSS = `
.rack-line { padding-bottom: 6px; }
.rack-counts b { font-size: 20px; line-height: 26px; }
`;

function renderCircuitCounts({ countByLoad, countByDevice }: CircuitPlan): Blocks {
  if (countByDevice === countByLoad) return null;
  return renderNotice({
    lead: 'Circuits:',
    message: html`<span class="rack-counts"
      ><b>${countByLoad}</b> by total load, <b>${countByDevice}</b> with each device on one
      circuit</span
    >`,
  });
}

function renderSummary({ summary, warnings, ratingOffer }: RackPlan): Blocks {
  const plugCounts = joinDetails(...describePlugCounts(summary));
  return [
    renderStatistics(listRackFigures(summary)),
    plugCounts && html`<p class="rack-line">Power connectors: <b>${plugCounts}</b></p>`,
    renderCircuitCounts(summary.power),
    warnings.map(renderNotice),
    ratingOffer?.isLower && renderNotice(ratingOffer),
  ];
}

function renderCircuitSplit({ summary: { power }, settings }: RackPlan): Blocks {
  const rows = listCircuitLines(power).map(({ title, gearNames, load }) => ({
    cells: [html`<b>${title}</b>`, gearNames, formatCurrent(load)],
  }));
  const unknownNames = joinDetails(...power.unknownDrawGear.map((gear) => gear.name));
  if (unknownNames) rows.push({ cells: ['Not assigned', unknownNames, 'Unknown'] });
  const detail = joinDetails(
    `Known draw: ${formatCurrent(power.totalDraw)}`,
    describeUsableCurrent(settings),
  );
  return renderSubsection(
    { title: 'Suggested split', detail },
    renderTable({
      columns: [
        { title: 'Circuit', width: 1.5 },
        { title: 'Gear', width: 5 },
        { title: 'Draw', width: 1, align: 'right' },
      ],
      rows,
    }),
  );
}

export const rackSection: SectionRenderer = {
  css: SUMMARY_CSS + RACK_ELEVATION_CSS,
  render({ data }) {
    const plan = buildRackPlan(data);
    const details = [renderRackElevation(plan), renderCircuitSplit(plan)];
    if (plan.summary.totalRu > MAX_FIRST_PAGE_RU) details.reverse();
    return [renderSummary(plan), details];
  },
};
