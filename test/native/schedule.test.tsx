import { screen, userEvent } from '@testing-library/react-native';
import { createDocument, HEADER } from '../schedule/fixtures';
import { createTestJob } from '../support/memoryRepository';
import { renderApp } from '../support/renderApp';

// With an empty transform cache, loading the routes alone can take a minute.
jest.setTimeout(180_000);

test('a picked schedule is asked about, reviewed and stored', async () => {
  const { data } = createTestJob();
  const file = createDocument(Buffer.from(`${HEADER}\nBühne-1,1694A,2,10,BNC,BNC\nTotal,,2,20,,`));
  const { repository } = await renderApp(`/project/${data.project.id}/import`, {
    projects: [data],
    serviceOverrides: { documents: { pickDocument: async () => file } },
  });
  for (const text of [
    'Choose a file',
    'Columns',
    'Next',
    'BNC 75 Ω male',
    'Review cables',
    'Import 2 cables',
  ]) {
    await userEvent.press(await screen.findByText(text));
  }
  await screen.findByText('Imported 2 cables');
  expect(await repository.listRows('cableRuns')).toMatchObject([{ label: 'Bühne-1', quantity: 2 }]);
});
