import { fireEvent, screen } from '@testing-library/react-native';
import { LEADS } from '@/dev/samples/cables/sampleLeads';
import { addSampleCable } from '@/dev/samples/cables/sampleRow';
import { deleteCables } from '@/lib/cables/writeCables';
import { toMicrometres } from '@/lib/units/length';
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

test('saving a cable that was deleted while its form was open adds it again', async () => {
  const job = createTestJob();
  const cable = addSampleCable(job, ['MIC-01', LEADS.micLead, 1, 10]);
  const { repository } = await renderApp(`/project/${cable.projectId}/cable/${cable.id}`, {
    projects: [job.data],
  });
  await fireEvent.changeText(await screen.findByLabelText('Length each'), '4');
  await repository.write((transaction) => deleteCables(transaction, [cable.id]));

  await pressText('Save');
  await screen.findByLabelText('Edit project');

  expect(await repository.listRows('cableRuns')).toMatchObject([
    { label: 'MIC-01', lengthEach: toMicrometres(4, 'ft') },
  ]);
});
