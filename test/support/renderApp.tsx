import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/components/app/AppProviders';
import { openMemoryRepository } from './memoryRepository';

/** Renders the real routes at `url`, over in-memory stand-ins that hold `projects`. */
export async function renderApp(url: string, { projects = [], serviceOverrides = {} } = {}) {
  const fixture = await openMemoryRepository(...projects);
  const services = {
    ...fixture.services,
    openSystemSettings: jest.fn(),
    images: { recoverPendingImages: async () => [] },
    exporter: { deleteTemporaryFiles: async () => {} },
    PhotoViewer: () => null,
    ...serviceOverrides,
  };
  await renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  return fixture;
}
