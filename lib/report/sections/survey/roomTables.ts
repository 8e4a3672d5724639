import { describeFromTo } from '@/lib/cables/wording';
import type { ProjectData } from '@/lib/db/tables';
import { findItem } from '@/lib/survey/area';
import { describeRoomSize } from '@/lib/survey/roomSize';
import { COPIED_TEXT, NOT_CHECKED_TEXT } from '@/lib/survey/wording';
import { formatLength } from '@/lib/units/length';
import type { Blocks } from '../../blocks';
import { html } from '../../html';
import { renderTable } from '../../parts/table';
import { renderDetails, renderSubsection } from '../../parts/text';
import { describeAnswer } from './printContext';
import type { PrintContext } from './printContext';

const ANSWER_COLUMNS = [
  { title: 'Display', width: 4, questionId: 'mounting.display_type' },
  { title: 'Wall', width: 4, questionId: 'mounting.wall_type' },
  { title: 'Ceiling', width: 4, questionId: 'mounting.ceiling_type' },
  { title: 'Cable route', width: 4, questionId: 'access.cable_route' },
  { title: 'Asbestos', width: 4, questionId: 'hazards.asbestos_here' },
];

export function renderRoomComparison({ survey: { rooms }, unit }: PrintContext): Blocks {
  if (rooms.length < 2) return null;
  return renderSubsection(
    { title: 'Rooms compared' },
    renderTable({
      columns: [{ title: 'Room', width: 4 }, { title: 'Size', width: 5 }, ...ANSWER_COLUMNS],
      rows: rooms.map((room) => ({
        cells: [
          html`<b>${room.name}</b>${renderDetails(room.hasUnconfirmedCopy && COPIED_TEXT)}`,
          describeRoomSize(room, unit) ?? NOT_CHECKED_TEXT,
          ...ANSWER_COLUMNS.map(({ questionId }) =>
            describeAnswer(findItem(room, questionId), unit),
          ),
        ],
      })),
    }),
  );
}

export function renderMeasuredRoutes({ measuredRoutes, rooms, project }: ProjectData): Blocks {
  return renderSubsection(
    { title: 'Measured routes' },
    renderTable({
      columns: [
        { title: 'Route', width: 3 },
        { title: 'Between', width: 3 },
        { title: 'Length', width: 1, align: 'right' },
      ],
      rows: measuredRoutes.map((route) => ({
        cells: [
          route.name,
          describeFromTo(route, rooms),
          html`<b>${formatLength(route.length, project.lengthUnit)}</b>`,
        ],
      })),
    }),
  );
}
