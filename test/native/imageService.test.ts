import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { imageService } from '@/device/imageService';
import { STORAGE_FULL_TEXT } from '@/lib/errors';
import { PHOTO_ENCODING } from '@/lib/photos/importPhotos';
import {
  listFileNames,
  resetFileSystem,
  setAvailableDiskSpace,
  writeCacheFile,
} from '../support/mockFileSystem';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const BYTES = Uint8Array.of(1, 2, 3);
const CANCELLED = { canceled: true, assets: null };

const createPickerResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });
const createCodedError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('takePhoto', () => {
  test('returns the photo', async () => {
    launchCameraAsync.mockResolvedValue(createPickerResult('file:///a.jpg'));
    expect(await imageService.takePhoto()).toEqual({ status: 'taken', uri: 'file:///a.jpg' });
  });

  test('reports a cancel', async () => {
    launchCameraAsync.mockResolvedValue(CANCELLED);
    expect(await imageService.takePhoto()).toEqual({ status: 'cancelled' });
  });

  test('reports a denial without opening the camera', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await imageService.takePhoto()).toEqual({ status: 'denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports a denial of the storage permission that Android 7 to 9 ask for', async () => {
    launchCameraAsync.mockRejectedValue(createCodedError('ERR_USER_REJECTED_PERMISSIONS'));
    expect(await imageService.takePhoto()).toEqual({ status: 'denied' });
  });

  test('rethrows any other failure', async () => {
    const error = createCodedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
    launchCameraAsync.mockRejectedValue(error);
    await expect(imageService.takePhoto()).rejects.toBe(error);
  });
});

describe('pickImages', () => {
  test('returns several images without asking for permission', async () => {
    launchImageLibraryAsync.mockResolvedValue(createPickerResult('b', 'a'));
    expect(await imageService.pickImages({ multiple: true })).toEqual(['b', 'a']);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, orderedSelection: true }),
    );
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns nothing after a cancel', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);
    expect(await imageService.pickImages({ multiple: true })).toEqual([]);
  });
});

test.each([
  ['an image', createPickerResult('a'), ['a']],
  ['no result', null, []],
  ['a cancel', CANCELLED, []],
  ['an error result', { code: 'ERR_FAILED', message: 'Failed' }, []],
])('recoverPendingImages handles %s', async (_name, pendingResult, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);
  expect(await imageService.recoverPendingImages()).toEqual(expectedUris);
});

describe('encodeImage', () => {
  function mockManipulator() {
    const saveAsync = jest.fn(async () => ({
      uri: writeCacheFile('ImageManipulator/output.jpg', BYTES),
      width: 1536,
      height: 2048,
    }));
    const image = { saveAsync, release: jest.fn() };
    const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, image };
  }

  test('bounds both sides, and returns the encoded bytes and size', async () => {
    const { image } = mockManipulator();
    const encoded = await imageService.encodeImage('a.heic', PHOTO_ENCODING);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('a.heic', {
      maxWidth: 2048,
      maxHeight: 2048,
    });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(encoded).toEqual({ bytes: BYTES, width: 1536, height: 2048 });
  });

  test('frees the native bitmap and the temporary file', async () => {
    const { context, image } = mockManipulator();
    await imageService.encodeImage('a.heic', PHOTO_ENCODING);
    expect(context.release).toHaveBeenCalled();
    expect(image.release).toHaveBeenCalled();
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test('frees the context when the image cannot be decoded', async () => {
    const { context } = mockManipulator();
    context.renderAsync.mockRejectedValue(new Error('Cannot decode'));
    await expect(imageService.encodeImage('a.heic', PHOTO_ENCODING)).rejects.toThrow(
      'Cannot decode',
    );
    expect(context.release).toHaveBeenCalled();
  });
});

test.each([
  ['takePhoto', () => imageService.takePhoto()],
  ['pickImages', () => imageService.pickImages({ multiple: true })],
  ['encodeImage', () => imageService.encodeImage('a.heic', PHOTO_ENCODING)],
])('%s names a full disk as the cause of its failure', async (_name, callService) => {
  setAvailableDiskSpace(1_000_000);
  await expect(callService()).rejects.toThrow(STORAGE_FULL_TEXT);
});

describe('releaseImage', () => {
  test("deletes the picker's copy", async () => {
    await imageService.releaseImage(writeCacheFile('ImagePicker/a.jpg', BYTES));
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test('keeps a file outside the cache', async () => {
    const original = new File(Paths.document, 'original.jpg');
    original.create();
    await imageService.releaseImage(original.uri);
    expect(original.exists).toBe(true);
  });
});
