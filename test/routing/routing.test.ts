import { randomUUID } from 'node:crypto';
import { buildSampleJob } from '@/dev/samples/jobs';
import { deleteCables } from '@/lib/cables/writeCables';
import { revertChanges } from '@/lib/db/revertChanges';
import { loadProjectData } from '@/lib/db/snapshots';
import { duplicateProject } from '@/lib/projects/duplicateProject';
import { fillFromCable } from '@/lib/routing/fillFromCable';
import { routeFormSchema, toRouteFormValues } from '@/lib/routing/routeForm';
import { describeRoute, groupRoutes, searchRouteGroups } from '@/lib/routing/routeGroups';
import { openMemoryRepository } from '../support/memoryRepository';
import { renderSectionText } from '../support/reportText';
import { catalog } from '../totals/fixtures';

const church = buildSampleJob('church', randomUUID);

const createRoute = (source: string, destination: string) => ({
  source,
  destination,
  signal: 'analog',
  cableRunId: null,
});

const listCableLabels = (data) =>
  groupRoutes(data).flatMap(({ routes }) => routes.map(({ cableLabel }) => cableLabel));

describe('the flow', () => {
  test('groups routes by source, whatever its case', () => {
    const routes = [
      createRoute('DSP', 'Amp 1'),
      createRoute('Desk', 'DSP'),
      createRoute('dsp', 'Amp 2'),
    ];
    expect(groupRoutes({ routes, cableRuns: [] })).toMatchObject([
      { source: 'DSP', routes: [{ route: routes[0] }, { route: routes[2] }] },
      { source: 'Desk', routes: [{ route: routes[1] }] },
    ]);
  });

  test.each([
    ['cam-02', 'Camera 2 to Video switcher'],
    ['dsp aes', 'DSP to Video switcher'],
    ['delayed', 'DSP to Amp, lobby'],
  ])('a search for "%s" finds only %s', (query, expected) => {
    const matches = searchRouteGroups(groupRoutes(church), query).flatMap(({ routes }) => routes);
    expect(matches.map(({ route }) => describeRoute(route))).toEqual([expected]);
  });

  test('a large group repeats its source on paper', () => {
    const routes = Array.from({ length: 9 }, (_item, index) =>
      createRoute('DSP', `Zone ${index + 1}`),
    );
    expect(renderSectionText('routing', { ...church, routes })).toContain(
      'Zone 8 DSP Analogue Zone 9',
    );
  });
});

test('the form requires a source, a destination and a signal', () => {
  const { error } = routeFormSchema.safeParse(toRouteFormValues({ source: ' ' }));
  expect(error.issues.flatMap((issue) => issue.path)).toEqual(['source', 'destination', 'signal']);
});

describe('cable links', () => {
  const [linkedRoute] = church.routes;

  async function deleteLinkedCable() {
    const { repository } = await openMemoryRepository(church);
    const changes = await repository.write((transaction) =>
      deleteCables(transaction, [linkedRoute.cableRunId]),
    );
    return { repository, changes };
  }

  test('deleting a cable clears the link and keeps the route', async () => {
    const { repository } = await deleteLinkedCable();
    expect(await repository.listRows('routes', { id: linkedRoute.id })).toEqual([
      { ...linkedRoute, cableRunId: null },
    ]);
  });

  test('undoing the delete restores the link', async () => {
    const { repository, changes } = await deleteLinkedCable();
    await repository.write((transaction) => revertChanges(transaction, changes));
    expect(await repository.listRows('routes', { id: linkedRoute.id })).toEqual([linkedRoute]);
  });

  test('the links of a duplicated project resolve to its own cables', async () => {
    const { repository, services } = await openMemoryRepository(church);
    const copy = await duplicateProject(repository, services, church.project.id, {
      keepProgress: true,
    });
    expect(listCableLabels(await loadProjectData(repository, copy.id))).toEqual(
      listCableLabels(church),
    );
  });
});

describe('linking a cable', () => {
  function linkCable(label, route = {}) {
    const cable = church.cableRuns.find((run) => run.label === label);
    return fillFromCable(toRouteFormValues(route), cable, { rooms: church.rooms, catalog });
  }

  test('fills a blank route from its rooms and type', () => {
    expect(linkCable('CAM-02')).toEqual({ source: 'Camera 2', destination: 'Rack', signal: 'SDI' });
  });

  test('keeps what the user has entered', () => {
    const route = { source: 'PTZ', destination: 'Switcher', signal: 'digital' };
    expect(linkCable('CAM-02', route)).toEqual(route);
  });

  test('fills nothing from a Category cable within one room', () => {
    expect(linkCable('PAT-01')).toEqual({ source: '', destination: '', signal: null });
  });
});
