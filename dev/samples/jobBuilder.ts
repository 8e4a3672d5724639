import type { Project, ProjectData, ProjectTableName, Row } from '@/lib/db/tables';
import { createEmptyProjectData } from '@/lib/projects/projectData';

export interface JobBuilder {
  data: ProjectData;
  createId(): string;
  /** Appends a row, filling in its project and, unless given, its id. */
  addRow<Name extends ProjectTableName>(
    table: Name,
    values: Omit<Row<Name>, 'id' | 'projectId'> & { id?: string },
  ): Row<Name>;
  /** Returns the id of the room with this name, adding an unsurveyed room if there is none. */
  getRoomId(name: string): string;
}

export function createJobBuilder(project: Project, createId: () => string): JobBuilder {
  const data = createEmptyProjectData(project);

  function addRow<Name extends ProjectTableName>(table: Name, values: object): Row<Name> {
    const row = { id: createId(), projectId: project.id, ...values } as Row<Name>;
    (data[table] as unknown[]).push(row);
    return row;
  }

  function getRoomId(name: string): string {
    const values = { name, sortOrder: data.rooms.length, surveyed: false, copyConfirmed: true };
    return (data.rooms.find((room) => room.name === name) ?? addRow('rooms', values)).id;
  }

  return { data, createId, addRow, getRoomId };
}
