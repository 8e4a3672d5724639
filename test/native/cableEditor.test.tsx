import { fireEvent, screen } from '@testing-library/react-native';
import { createTestJob } from '../support/memoryRepository';
import { renderApp } from '../support/renderApp';

async function pressText(text) {
  await fireEvent.press(await screen.findByText(text));
}

test('a ferrule end set in the End Picker is saved with its cable', async () => {
  const { data } = createTestJob();
  const { repository } = await renderApp(`/project/${data.project.id}/cable/new`, {
    projects: [data],
  });

  for (const text of ['DSP jumper', 'End A', 'Ferrule']) await pressText(text);
  await fireEvent.press(screen.getByLabelText('Decrease Conductors'));
  await pressText('Done');
  await fireEvent.changeText(await screen.findByLabelText('Length each'), '4');
  await pressText('Save');
  await screen.findByLabelText('Edit project');

  expect(await repository.listRows('cableEnds', { kind: 'ferrule' })).toMatchObject([
    { connectorId: null, ferruleAwg: 22, ferruleConductors: 2 },
  ]);
});
