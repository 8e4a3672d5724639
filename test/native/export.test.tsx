import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createBlankPdf } from '../support/blankPdf';
import { renderApp } from '../support/renderApp';
import { loadSampleJob } from '../totals/fixtures';

test('Share opens at once on Android, and on iOS waits for the progress sheet to be dismissed', async () => {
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
  await waitFor(() => expect(exporter.createFile).toHaveBeenCalled(), { timeout: 30_000 });
  await waitFor(() => expect(screen.queryByText('Making the PDF')).toBeNull());
  expect(exporter.shareFile).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});
