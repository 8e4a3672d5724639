import { importPhotos } from '@/lib/photos/importPhotos';
import { withPendingTarget } from '@/lib/photos/pendingImport';
import { createTestJob, openMemoryRepository } from './memoryRepository';

/** Encodes an image as the text "<uri> at <maxSize>", and fails for a URI named "corrupt". */
function createFakeImages() {
  return {
    async encodeImage(uri, { maxSize }) {
      if (uri === 'corrupt') throw new Error('Cannot decode the image');
      const bytes = new TextEncoder().encode(`${uri} at ${maxSize}`);
      return { bytes, width: maxSize, height: maxSize * 0.75 };
    },
    releaseImage: jest.fn(async () => {}),
    recoverPendingImages: jest.fn(async () => []),
  };
}

/** Opens a project with the rooms Hall and Lobby, and no photos. */
export async function openPhotoFixture() {
  const job = createTestJob();
  const [hallId, lobbyId] = ['Hall', 'Lobby'].map((name) => job.getRoomId(name));
  const projectId = job.data.project.id;
  const { repository, files, ...fixture } = await openMemoryRepository(job.data);
  const services = { ...fixture.services, images: createFakeImages() };
  return {
    repository,
    services,
    files,
    projectId,
    hallId,
    lobbyId,
    importUris: (uris, target = { roomId: null }) =>
      importPhotos(repository, services, { projectId, target, uris }),
    /** Opens a picker that never returns, as when Android kills the app behind it. */
    interruptPicker(target, pendingUris) {
      services.images.recoverPendingImages.mockResolvedValue(pendingUris);
      return new Promise((onOpened) =>
        withPendingTarget(repository, { projectId, target }, () => new Promise(() => onOpened())),
      );
    },
    listPhotos: (filter = { projectId }) => repository.listRows('photos', filter),
    readText: async (fileName) => new TextDecoder().decode(await files.read(fileName)),
  };
}
