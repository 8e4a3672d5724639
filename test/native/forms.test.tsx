import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Platform } from 'react-native';
import { createTestJob } from '../support/memoryRepository';
import { renderApp } from '../support/renderApp';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

describe('a length field', () => {
  async function focusLengthField() {
    const { data } = createTestJob();
    await renderApp(`/project/${data.project.id}/cable/new`, { projects: [data] });
    const field = await screen.findByLabelText('Length each');
    await fireEvent.changeText(field, '25');
    await fireEvent(field, 'focus');
    return field;
  }

  test('selects its text on focus, then releases the caret', async () => {
    const field = await focusLengthField();
    expect(field).toHaveProp('selection', { start: 0, end: 2 });
    await waitFor(() => expect(field.props.selection).toBeUndefined());
  });

  test('does not select the first keystroke', async () => {
    const field = await focusLengthField();
    await fireEvent.changeText(field, '1');
    expect(field.props.selection).toBeUndefined();
  });
});

describe('a form with unsaved changes', () => {
  /** react-native-screens cancels the gesture on a protected screen, then sends this event. */
  async function editAndSwipeBack() {
    await renderApp('/project-editor/new');
    await fireEvent.changeText(await screen.findByLabelText('Client'), 'Parish');
    const [protectedScreen] = screen.container.queryAll(({ props }) => props.preventNativeDismiss);
    await fireEvent(protectedScreen, 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
  }

  test('keeps its text after a swipe back and Keep editing', async () => {
    await editAndSwipeBack();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Client')).toHaveDisplayValue('Parish');
  });

  test('closes after a swipe back and Discard', async () => {
    await editAndSwipeBack();
    await pressButton('Discard');
    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('a draft that is on offer', () => {
  const draft = { id: 'global/project/new', projectId: null, values: { name: 'Town Hall' } };

  async function typeBesideOffer() {
    const { repository } = await renderApp('/');
    await screen.findByRole('button', { name: 'Settings' });
    await repository.write((transaction) => transaction.insertRows('drafts', [draft]));
    await act(() => router.navigate('/project-editor/new'));
    await screen.findByRole('button', { name: 'Restore draft' });
    await fireEvent.changeText(screen.getByLabelText('Client'), 'P');
    expect(await repository.listRows('drafts')).toMatchObject([{ values: { client: 'P' } }]);
    return repository;
  }

  test('is kept when a keystroke is deleted again', async () => {
    const repository = await typeBesideOffer();
    await fireEvent.changeText(screen.getByLabelText('Client'), '');
    expect(await repository.listRows('drafts')).toMatchObject([draft]);
  });

  test('is kept when the newer changes are discarded', async () => {
    const repository = await typeBesideOffer();
    await pressButton('Close');
    await pressButton('Discard');
    expect(await repository.listRows('drafts')).toMatchObject([draft]);
  });

  test('does not return after Discard draft', async () => {
    const repository = await typeBesideOffer();
    await pressButton('Discard draft');
    await fireEvent.changeText(screen.getByLabelText('Client'), '');
    expect(await repository.listRows('drafts')).toMatchObject([]);
  });
});

test('a field error is announced on iOS, which has no live regions', async () => {
  await renderApp('/project-editor/new');
  await pressButton('Save');
  await screen.findByText(/name.*\.$/);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('two navigations to a form before a render open it once', async () => {
  await renderApp('/');
  await screen.findByRole('button', { name: 'Settings' });
  await act(() => {
    router.navigate('/project-editor/new');
    router.navigate('/project-editor/new');
  });
  expect(await screen.findAllByLabelText('Client', { includeHiddenElements: true })).toHaveLength(
    1,
  );
});
