import { groupBy, sortBy, uniq } from 'es-toolkit';
import type { Row } from '@/lib/db/tables';
import { formatCount } from '@/lib/text/phrases';
import { toNameKey } from '@/lib/text/search';
import type { Area, SurveyItem } from './area';
import type { Owner } from './questions';
import { OWNERS } from './wording';

/** An action in one area. It is closed there, whatever its state in other areas. */
export interface AreaAction {
  area: Area;
  text: string;
  owner: Owner;
  isStop: boolean;
  stopTopic: string | undefined;
  /** Null while the action is open. */
  closingNote: string | null;
  source: { kind: 'answer'; id: string; item: SurveyItem } | { kind: 'custom'; id: string };
}

/** One line of the action list: the same action in every area that has it. */
export interface ActionGroup extends Pick<AreaAction, 'text' | 'owner' | 'isStop'> {
  id: string;
  isOpen: boolean;
  actions: readonly AreaAction[];
}

export function isOpenAction(action: AreaAction): boolean {
  return action.closingNote === null;
}

/** The note on the answer that raised `action`. */
export function getAnswerNote({ source }: AreaAction): string | undefined {
  return source.kind === 'answer' ? source.item.answer?.text?.trim() : undefined;
}

export function listAreaActions(
  area: Area,
  customActions: readonly Row<'customActions'>[],
): AreaAction[] {
  const raisedActions = area.items.flatMap((item): AreaAction[] => {
    if (!item.concern) return [];
    const { action: text, owner, stopTopic } = item.concern;
    const source = { kind: 'answer', id: item.question.id, item } as const;
    return [
      {
        area,
        text,
        owner,
        isStop: Boolean(stopTopic),
        stopTopic,
        closingNote: item.closingNote,
        source,
      },
    ];
  });
  const addedActions = customActions
    .filter((action) => action.roomId === area.roomId)
    .map(({ id, text, owner, stop, closingNote }): AreaAction => {
      return {
        area,
        text,
        owner,
        isStop: stop,
        stopTopic: undefined,
        closingNote,
        source: { kind: 'custom', id },
      };
    });
  return [...raisedActions, ...addedActions];
}

function getGroupKey({ owner, isStop, text }: AreaAction): string {
  return `${owner}:${isStop}:${toNameKey(text)}`;
}

/** Lists the distinct notes with which other areas closed the same action. */
export function listOtherClosingNotes(
  action: AreaAction,
  actions: readonly AreaAction[],
): string[] {
  const groupKey = getGroupKey(action);
  const otherActions = actions.filter(
    (other) => other.area.id !== action.area.id && getGroupKey(other) === groupKey,
  );
  return uniq(otherActions.flatMap((other) => other.closingNote ?? []));
}

/** Orders the groups open before closed, then stop-work first, then by owner. */
export function groupActions(actions: readonly AreaAction[]): ActionGroup[] {
  const actionsByKey = groupBy(actions, getGroupKey);
  const groups = Object.entries(actionsByKey).flatMap(([id, members]): ActionGroup[] => {
    if (!members[0]) return [];
    const { text, owner, isStop } = members[0];
    return [{ id, text, owner, isStop, isOpen: members.some(isOpenAction), actions: members }];
  });
  return sortBy(groups, [
    (group) => !group.isOpen,
    (group) => !group.isStop,
    (group) => OWNERS.indexOf(group.owner),
  ]);
}

/** Groups the open actions only, so that a group names just the areas where it is still open. */
export function groupOpenActions(actions: readonly AreaAction[]): ActionGroup[] {
  return groupActions(actions.filter(isOpenAction));
}

export function joinAreaNames(entries: readonly { area: Area }[]): string {
  return uniq(entries.map((entry) => entry.area.name)).join(', ');
}

export interface ActionSummary {
  label: string;
  tone: 'danger' | 'caution';
}

/** Gives "Stop: asbestos" or "3 actions", and null when no action is open. */
export function summarizeActions(
  actions: readonly AreaAction[],
  noun = 'action',
): ActionSummary | null {
  const openActions = actions.filter(isOpenAction);
  if (openActions.length === 0) return null;
  if (!openActions.some((action) => action.isStop)) {
    return { label: formatCount(groupActions(openActions).length, noun), tone: 'caution' };
  }
  const topics = uniq(openActions.flatMap((action) => action.stopTopic ?? [])).sort();
  return { label: topics.length > 0 ? `Stop: ${topics.join(', ')}` : 'Stop work', tone: 'danger' };
}
