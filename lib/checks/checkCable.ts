import { uniq } from 'es-toolkit';
import type { CableEnd } from '@/lib/cables/cable';
import type { Catalog } from '@/lib/catalog/catalog';
import { findRootFamilyId } from '@/lib/catalog/families';
import type { CableDraft, CableFacts, EndFacts, ProjectFacts, Rule, RuleInfo } from './rule';
import { RULES } from './rules';

const END_KEYS = ['endA', 'endB'] as const;

export interface CableWarning extends RuleInfo {
  message: string;
  /** The ends at fault. Empty for a warning about the whole cable. */
  endKeys: (typeof END_KEYS)[number][];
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
  return { ...end, connector, rootFamilyId: connector && findRootFamilyId(connector, catalog) };
}

/** The same fault at both ends is one finding. */
function applyRule(rule: Rule, facts: CableFacts): Pick<CableWarning, 'message' | 'endKeys'>[] {
  if ('checkCable' in rule) {
    const message = rule.checkCable(facts);
    return message === null ? [] : [{ message, endKeys: [] }];
  }
  const messages = END_KEYS.map((endKey) => rule.checkEnd(facts[endKey], facts));
  return uniq(messages.filter((message) => message !== null)).map((message) => ({
    message,
    endKeys: END_KEYS.filter((_, index) => messages[index] === message),
  }));
}

/** Lists a cable's warnings, accepted ones included, most serious first. */
export function checkCable(
  cable: CableDraft,
  catalog: Catalog,
  projectFacts = NO_PROJECT_FACTS,
): CableWarning[] {
  const spec = catalog.cableSpecs.findById(cable.cableSpecId);
  const facts: CableFacts = {
    ...projectFacts,
    cable,
    spec,
    cableType: spec && catalog.cableTypes.getById(spec.cableTypeId),
    endA: getEndFacts(cable.endA, catalog),
    endB: getEndFacts(cable.endB, catalog),
  };
  return RULES.flatMap((rule) =>
    applyRule(rule, facts).map((finding) => {
      const { id, badge, severity } = rule;
      const key = `${id}: ${finding.message}`;
      return {
        id,
        badge,
        severity,
        ...finding,
        key,
        isAccepted: cable.acceptedWarnings.includes(key),
      };
    }),
  );
}

const SEVERITY_WORDS = { danger: 'DANGER', caution: 'Check', note: 'Note' };

/** Formats a warning for paper, where there is no colour: "Check: 50 Ω on 75 Ω cable". */
export function describeWarning({ severity, message }: CableWarning): string {
  return `${SEVERITY_WORDS[severity]}: ${message}`;
}
