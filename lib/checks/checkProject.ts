import type { Cable } from '@/lib/cables/cable';
import { findRepeatedLabelIds } from '@/lib/cables/labels';
import type { Catalog } from '@/lib/catalog/catalog';
import type { ProjectData } from '@/lib/db/tables';
import { readCableRating, requiresPlenumCable } from '@/lib/survey/cableRating';
import type { CableRating } from '@/lib/survey/cableRating';
import { checkCable } from './checkCable';
import type { CableWarning } from './checkCable';
import type { CableDraft, ProjectFacts } from './rule';

/** Holds only the cables that have a warning which is not accepted. */
export type WarningsByCableId = ReadonlyMap<string, readonly CableWarning[]>;

interface CachedResult {
  facts: ProjectFacts;
  catalog: Catalog;
  warnings: CableWarning[];
}

// An unchanged cable is not checked again, and its result keeps its identity for memoized rows.
const resultsByCable = new WeakMap<Cable, CachedResult>();

export function isPlenumRequired(cable: CableDraft, rating: CableRating): boolean {
  return cable.throughVoid && requiresPlenumCable(rating, [cable.fromRoomId, cable.toRoomId]);
}

function listOpenWarnings(cable: Cable, catalog: Catalog, facts: ProjectFacts): CableWarning[] {
  const cached = resultsByCable.get(cable);
  if (
    cached?.catalog === catalog &&
    cached.facts.isLabelRepeated === facts.isLabelRepeated &&
    cached.facts.isPlenumRequired === facts.isPlenumRequired
  ) {
    return cached.warnings;
  }
  const warnings = checkCable(cable, catalog, facts).filter((warning) => !warning.isAccepted);
  resultsByCable.set(cable, { facts, catalog, warnings });
  return warnings;
}

/** Checks all of a project's cables. A subset would miss labels that repeat outside it. */
export function checkProjectCables(
  cables: readonly Cable[],
  surveyAnswers: ProjectData['surveyAnswers'],
  catalog: Catalog,
): WarningsByCableId {
  const repeatedLabelIds = findRepeatedLabelIds(cables);
  const rating = readCableRating(surveyAnswers);
  const warningsByCableId = new Map<string, CableWarning[]>();
  for (const cable of cables) {
    const warnings = listOpenWarnings(cable, catalog, {
      isLabelRepeated: repeatedLabelIds.has(cable.id),
      isPlenumRequired: isPlenumRequired(cable, rating),
    });
    if (warnings.length > 0) warningsByCableId.set(cable.id, warnings);
  }
  return warningsByCableId;
}
