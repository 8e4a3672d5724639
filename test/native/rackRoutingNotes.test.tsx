import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildSampleJob } from '@/dev/samples/jobs';
import { renderApp } from '../support/renderApp';

const job = buildSampleJob('meetingRooms', randomUUID);

test.each([
  ['rack', 'Boardroom DSP'],
  ['gear/new', 'New gear'],
  ['rack-settings', 'Rack settings'],
  ['routing', 'Table box'],
  ['route/new', 'New route'],
  ['notes', 'No design notes yet'],
  ['note/new', 'Saves as you type'],
  ['return/new', 'New return'],
])('renders %s', async (path, expectedText) => {
  await renderApp(`/project/${job.project.id}/${path}`, { projects: [job] });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
