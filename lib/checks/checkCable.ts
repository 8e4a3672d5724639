import type { CableEnd, EndKey } from '@/lib/cables/cable';
import { findHeatshrinkSize } from '@/lib/cables/heatshrink';
import type { Catalog } from '@/lib/catalog/catalog';
import { findRootFamilyId } from '@/lib/catalog/families';
import type { CableDraft, CableFacts, EndFacts, ProjectFacts, Rule, RuleInfo } from './rule';
import { RULES } from './rules';

export interface CableWarning extends RuleInfo {
  message: string;
  /** The ends at fault. Empty for a warning about the whole cable. */
  endKeys: EndKey[];
  /**
   * The entry of `acceptedWarnings` that accepts this warning. It includes the message, so that an
   * acceptance lapses when an edit makes the same rule find a different fault.
   */
  key: string;
  isAccepted: boolean;
}

const NO_PROJECT_FACTS: ProjectFacts = { isLabelRepeated: false, isPlenumRequired: false };

function getEndFacts(end: CableEnd, catalog: Catalog): EndFacts {
  const connector =
    end.kind === 'connector' ? catalog.connectors.findById(end.connectorId) : undefined;
  return {
    connector,
    rootFamilyId: connector && findRootFamilyId(connector, catalog),
    gender: end.gender,
    connectorCount: end.connectorCount,
    ferruleAwg: end.ferruleAwg,
    ferruleConductors: end.ferruleConductors,
    tubing: end.hsEnabled ? findHeatshrinkSize(end.hsSize) : undefined,
  };
}

/** Lists a cable's warnings, accepted ones included, most serious first. */
export function checkCable(
  cable: CableDraft,
  catalog: Catalog,
  { isLabelRepeated, isPlenumRequired } = NO_PROJECT_FACTS,
): CableWarning[] {
  const spec = catalog.cableSpecs.findById(cable.cableSpecId);
  const facts: CableFacts = {
    cable,
    spec,
    cableType: spec && catalog.cableTypes.getById(spec.cableTypeId),
    endA: getEndFacts(cable.endA, catalog),
    endB: getEndFacts(cable.endB, catalog),
    isLabelRepeated,
    isPlenumRequired,
  };
  const warnings: CableWarning[] = [];

  function addWarning(
    { id, badge, severity }: Rule,
    message: string | null,
    endKey?: EndKey,
  ): void {
    if (message === null) return;
    const key = `${id}: ${message}`;
    const endKeys = endKey ? [endKey] : [];
    const isAccepted = cable.acceptedWarnings.includes(key);
    // The same fault at both ends is one warning.
    const sameWarning = warnings.find((warning) => warning.key === key);
    if (sameWarning) sameWarning.endKeys.push(...endKeys);
    else warnings.push({ id, badge, severity, message, endKeys, key, isAccepted });
  }

  for (const rule of RULES) {
    if ('checkCable' in rule) {
      addWarning(rule, rule.checkCable(facts));
    } else {
      addWarning(rule, rule.checkEnd(facts.endA, facts), 'endA');
      addWarning(rule, rule.checkEnd(facts.endB, facts), 'endB');
    }
  }
  return warnings;
}

const SEVERITY_WORDS = { danger: 'DANGER', caution: 'Check', note: 'Note' };

/** Formats a warning for paper, where there is no colour: "Check: 50 Ω on 75 Ω cable". */
export function describeWarning({ severity, message }: CableWarning): string {
  return `${SEVERITY_WORDS[severity]}: ${message}`;
}
