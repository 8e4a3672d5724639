// Checks that the parts of one end physically fit the cable.
import { countWires, DOUBLED_CORE_AWG_STEP, findCoreAwg } from '@/lib/catalog/gauge';
import { describeConstruction, describeGauge } from '@/lib/catalog/wording';
import { formatLength } from '@/lib/units/length';
import type { EndCheck } from './rule';

/** Ferrules are sold in even gauges. */
const FERRULE_SIZE_AWG_STEP = 2;

export const checkFerruleCount: EndCheck = ({ ferruleConductors }, { spec }) => {
  if (!spec || ferruleConductors === null) return null;
  const wireCount = countWires(spec);
  if (wireCount === null || ferruleConductors <= wireCount) return null;
  return `${ferruleConductors} ferrules on ${describeConstruction(spec)}`;
};

export const checkFerruleGauge: EndCheck = ({ ferruleAwg, ferruleConductors }, { spec }) => {
  if (!spec || ferruleAwg === null) return null;
  const coreAwg = findCoreAwg(spec);
  if (coreAwg === null) return null;
  // With fewer ferrules than wires, two wires may share one.
  const mayShareFerrule = (ferruleConductors ?? 0) < (countWires(spec) ?? Infinity);
  const wireAwg = mayShareFerrule ? coreAwg - DOUBLED_CORE_AWG_STEP : coreAwg;
  if (ferruleAwg <= coreAwg && ferruleAwg >= wireAwg - FERRULE_SIZE_AWG_STEP) return null;
  return `${ferruleAwg} AWG ferrules on ${describeGauge(spec)} cable`;
};

export const checkCableDiameter: EndCheck = ({ connector, connectorCount }, { spec }) => {
  // In a fan-out each connector takes one pair, not the whole jacket.
  if (!connector?.maxCableDiameter || !spec?.outerDiameter || connectorCount > 1) return null;
  if (spec.outerDiameter <= connector.maxCableDiameter) return null;
  const limit = formatLength(connector.maxCableDiameter, 'mm');
  return `${formatLength(spec.outerDiameter, 'mm')} cable in a connector that takes ${limit}`;
};

export const checkWireThickness: EndCheck = ({ connector, ferruleAwg }, { spec }) => {
  if (!connector?.thickestAwg) return null;
  const coreAwg = spec ? findCoreAwg(spec) : null;
  const terminal = `a terminal that takes ${connector.thickestAwg} AWG`;
  if (spec && coreAwg !== null && coreAwg < connector.thickestAwg) {
    return `${describeGauge(spec)} wire in ${terminal}`;
  }
  const isFerruleTooThick = ferruleAwg !== null && ferruleAwg < connector.thickestAwg;
  return isFerruleTooThick ? `${ferruleAwg} AWG ferrules in ${terminal}` : null;
};

export const checkTightHeatshrink: EndCheck = ({ tubing }, { spec }) => {
  if (!tubing || !spec?.outerDiameter || tubing.bore > spec.outerDiameter) return null;
  const jacket = formatLength(spec.outerDiameter, 'mm');
  return `${tubing.name} tubing will not pass over the ${jacket} jacket. Meant for a single core?`;
};

export const checkLooseHeatshrink: EndCheck = ({ tubing }, { spec }) => {
  if (!tubing || !spec?.outerDiameter || tubing.bore / tubing.ratio <= spec.outerDiameter)
    return null;
  const shrunkBore = formatLength(tubing.bore / tubing.ratio, 'mm');
  const jacket = formatLength(spec.outerDiameter, 'mm');
  return `${tubing.name} tubing stops at ${shrunkBore}, loose on the ${jacket} jacket`;
};
