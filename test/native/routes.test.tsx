import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildSampleJob } from '@/dev/samples/jobs';
import { BUILT_IN_CATALOG } from '@/lib/catalog/builtIn';
import { renderApp } from '../support/renderApp';

const job = buildSampleJob('church', randomUUID);

/** Any other parameter opens its form on a new record. */
const ROUTE_PARAMETERS = {
  projectId: job.project.id,
  cableId: job.cableRuns[0].id,
  areaId: job.rooms[0].id,
  roomId: job.rooms[0].id,
  channelId: job.ampChannels[0].id,
  endpointId: job.endpoints[0].id,
  switchId: job.switches[0].id,
  portId: job.switchPorts[0].id,
  itemId: job.fatItems[0].id,
  familyId: BUILT_IN_CATALOG.connectorFamilies[0].id,
  cableTypeId: BUILT_IN_CATALOG.cableTypes[0].id,
};

/** These routes get their subject from the screen that opens them, so they are tested below. */
const DEPENDENT_ROUTES = /_layout|\+not-found|end-picker|close-action/;

const routeFiles = readdirSync('app', { recursive: true })
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('.tsx') && !DEPENDENT_ROUTES.test(file));

function buildUrl(routeFile) {
  return `/${routeFile}`
    .replace(/\(tabs\)\/|(index)?\.tsx$/g, '')
    .replace(/\[(\w+)\]/g, (_match, name) => ROUTE_PARAMETERS[name] ?? 'new');
}

const renderProjectRoute = (path) =>
  renderApp(`/project/${job.project.id}/${path}`, { projects: [job] });

test.each(routeFiles)('renders %s', async (routeFile) => {
  await renderApp(buildUrl(routeFile), { projects: [job] });

  // The failure and not-found screens have no header, and so none of these buttons.
  expect(await screen.findAllByRole('button', { name: /^(Back|Close|Settings)$/ })).not.toEqual([]);
});

test('renders the End Picker from a cable', async () => {
  await renderProjectRoute('cable/new');

  await fireEvent.press(await screen.findByRole('button', { name: /^End A/ }));

  expect(await screen.findByText('Families')).toBeOnTheScreen();
});

test('renders the form that closes a survey action', async () => {
  await renderProjectRoute('survey/actions');

  await fireEvent.press((await screen.findAllByText('Main hall'))[0]);
  await fireEvent.press(await screen.findByText(/^Close with/));

  expect(await screen.findByLabelText('How was it settled?')).toBeOnTheScreen();
});

test('renders the not-found screen for an unknown URL', async () => {
  await renderApp('/unknown');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
