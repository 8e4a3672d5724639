import type { CableDesign, CableEnd } from '@/lib/cables/cable';
import type { HeatshrinkSize } from '@/lib/cables/heatshrink';
import type { CableSpec, CableType, Connector } from '@/lib/catalog/catalog';

export type Severity = 'danger' | 'caution' | 'note';

/** A stored cable, or one that is still being entered. */
export type CableDraft = Pick<
  CableDesign,
  | 'label'
  | 'quantity'
  | 'numberEachPiece'
  | 'endA'
  | 'endB'
  | 'fromRoomId'
  | 'toRoomId'
  | 'throughVoid'
  | 'acceptedWarnings'
> & { cableSpecId: string | null; lengthEach: number | null };

/** What only the rest of the project can say about a cable. */
export interface ProjectFacts {
  isLabelRepeated: boolean;
  isPlenumRequired: boolean;
}

export interface EndFacts extends Pick<
  CableEnd,
  'gender' | 'connectorCount' | 'ferruleAwg' | 'ferruleConductors'
> {
  connector: Connector | undefined;
  rootFamilyId: string | undefined;
  /** Undefined without heatshrink, and for a custom size. */
  tubing: HeatshrinkSize | undefined;
}

export interface CableFacts extends ProjectFacts {
  cable: CableDraft;
  spec: CableSpec | undefined;
  cableType: CableType | undefined;
  endA: EndFacts;
  endB: EndFacts;
}

export interface RuleInfo {
  id: string;
  badge: string;
  severity: Severity;
}

// A check returns the warning's message, or null when the cable passes or a figure is unknown.
export type CableCheck = (facts: CableFacts) => string | null;
export type EndCheck = (end: EndFacts, facts: CableFacts) => string | null;

export type Rule = RuleInfo & ({ checkCable: CableCheck } | { checkEnd: EndCheck });
