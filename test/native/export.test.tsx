import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBlankPdf } from '../support/blankPdf';
import { renderApp } from '../support/renderApp';
import { loadSampleJob } from '../totals/fixtures';

test('Share closes the progress sheet and opens the share sheet', async () => {
  const { data } = loadSampleJob('church');
  const printer = { engine: 'webkit', printToPdf: () => createBlankPdf() };
  const exporter = {
    deleteTemporaryFiles: async () => {},
    createFile: jest.fn(async (fileName, format) => ({ uri: 'memory:report', fileName, format })),
    shareFile: jest.fn(),
  };
  await renderApp(`/project/${data.project.id}/export`, {
    projects: [data],
    serviceOverrides: { printer, exporter },
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  await waitFor(() => expect(exporter.shareFile).toHaveBeenCalledTimes(1), { timeout: 30_000 });
  expect(screen.queryByText('Making the PDF')).toBeNull();
});
