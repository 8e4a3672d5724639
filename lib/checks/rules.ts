import {
  checkCableDiameter,
  checkFerruleCount,
  checkFerruleGauge,
  checkLooseHeatshrink,
  checkTightHeatshrink,
  checkWireThickness,
} from './fitChecks';
import {
  checkConnectorSuitability,
  checkDmxOnMicrophoneCable,
  checkImpedance,
  checkLiveMainsPlug,
  checkMainsCable,
  checkMainsToSignal,
  checkXlrGenders,
} from './pairingChecks';
import type { Rule } from './rule';
import {
  checkCategoryChannelLength,
  checkCategoryLinkLength,
  checkLabel,
  checkPlenumRating,
  checkRs232Length,
  checkRunLength,
  checkUnbalancedLength,
} from './runChecks';

/** Every build check, most serious first. Warnings are reported in this order. */
export const RULES: readonly Rule[] = [
  { id: 'live-plug', badge: 'Danger', severity: 'danger', checkCable: checkLiveMainsPlug },
  { id: 'mains-to-signal', badge: 'Danger', severity: 'danger', checkCable: checkMainsToSignal },
  { id: 'mains-cable', badge: 'Danger', severity: 'danger', checkEnd: checkMainsCable },
  { id: 'plenum', badge: 'Plenum', severity: 'caution', checkCable: checkPlenumRating },
  { id: 'connector', badge: 'Connector', severity: 'caution', checkEnd: checkConnectorSuitability },
  { id: 'impedance', badge: 'Impedance', severity: 'caution', checkEnd: checkImpedance },
  { id: 'dmx', badge: 'Impedance', severity: 'caution', checkEnd: checkDmxOnMicrophoneCable },
  { id: 'xlr-gender', badge: 'Gender', severity: 'caution', checkCable: checkXlrGenders },
  { id: 'ferrule-count', badge: 'Ferrules', severity: 'caution', checkEnd: checkFerruleCount },
  { id: 'ferrule-gauge', badge: 'Ferrules', severity: 'caution', checkEnd: checkFerruleGauge },
  { id: 'cable-diameter', badge: 'Fit', severity: 'caution', checkEnd: checkCableDiameter },
  { id: 'wire-thickness', badge: 'Fit', severity: 'caution', checkEnd: checkWireThickness },
  { id: 'tight-tubing', badge: 'Heatshrink', severity: 'caution', checkEnd: checkTightHeatshrink },
  { id: 'loose-tubing', badge: 'Heatshrink', severity: 'caution', checkEnd: checkLooseHeatshrink },
  { id: 'channel', badge: 'Length', severity: 'caution', checkCable: checkCategoryChannelLength },
  { id: 'reach', badge: 'Length', severity: 'caution', checkCable: checkRunLength },
  { id: 'rs-232', badge: 'Length', severity: 'caution', checkCable: checkRs232Length },
  { id: 'label', badge: 'Label', severity: 'caution', checkCable: checkLabel },
  { id: 'link', badge: 'Length', severity: 'note', checkCable: checkCategoryLinkLength },
  { id: 'unbalanced', badge: 'Length', severity: 'note', checkCable: checkUnbalancedLength },
];
