import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';
import { PhotoViewer } from '@/device/PhotoViewer';
import { openPhotoFixture } from '../support/photoFixture';
import { renderApp } from '../support/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

// The presets have no native mock for the call that the viewer measures an image with.
jest
  .spyOn(Image, 'getSizeWithHeaders')
  .mockImplementation((_uri, _headers, onSuccess) => onSuccess(2048, 1536));

/** Renders Photos with the phone's own viewer. */
async function renderPhotos(...captions) {
  const fixture = await openPhotoFixture();
  for (const caption of captions) await fixture.importUris([caption], { roomId: null, caption });
  await renderApp(`/project/${fixture.projectId}/photos`, {
    serviceOverrides: { ...fixture.services, PhotoViewer },
  });
  return fixture;
}

function swipeToPage(index) {
  const [pager] = screen.container.queryAll(({ props }) => props.horizontal && props.pagingEnabled);
  const contentOffset = { x: Dimensions.get('screen').width * index };
  return fireEvent(pager, 'momentumScrollEnd', { nativeEvent: { contentOffset } });
}

test('deletes the photo that was swiped to, not the one that was opened', async () => {
  const { listPhotos } = await renderPhotos('Rack', 'Outlet');
  await pressButton('Photo: Outlet');
  await swipeToPage(1);
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  await pressButton('Delete photo');
  await screen.findByText('Photo deleted');
  expect(await listPhotos()).toMatchObject([{ caption: 'Outlet' }]);
});

test('keeps the caption field mounted in the viewer while each keystroke is saved', async () => {
  await renderPhotos('Rack');
  await pressButton('Photo: Rack');
  await pressButton('Edit');
  await fireEvent.changeText(screen.getByLabelText('Caption'), 'Rack rear ');
  await screen.findAllByText('Rack rear');
  expect(screen.getByLabelText('Caption').props.value).toBe('Rack rear ');
});

test('opens the camera once for a double tap', async () => {
  const { services, listPhotos } = await renderPhotos();
  services.images.takePhoto = jest.fn(() => new Promise(() => {}));
  await pressButton('Add photo');
  await pressButton('Add photo');
  await act(() => listPhotos());
  expect(services.images.takePhoto).toHaveBeenCalledTimes(1);
});

test('files a photo at launch after the app was killed behind the camera', async () => {
  const { services, hallId, interruptPicker, listPhotos } = await openPhotoFixture();
  const target = { roomId: hallId, subject: 'ceiling' };
  await interruptPicker(target, ['ceiling']);

  await renderApp('/', { serviceOverrides: services });

  expect(await screen.findByText('1 photo added to Test job')).toBeOnTheScreen();
  expect(await listPhotos()).toMatchObject([{ ...target, caption: 'Ceiling' }]);
});
