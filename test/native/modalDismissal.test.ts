import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useModalDismissal } from '@/components/ui/overlays/useModalDismissal';

async function renderDismissal(platform, { isCovered = false } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const { result, rerender } = await renderHook(
    (props) => useModalDismissal(props.isCovered, jest.fn()),
    { initialProps: { isCovered } },
  );
  return {
    rerender,
    close: (afterClose) => act(() => result.current.close(afterClose)),
    sendEvent: (eventName) => act(() => result.current.modalProps[eventName]()),
    isVisible: () => result.current.modalProps.visible,
  };
}

test('on Android, afterClose is called at once', async () => {
  const modal = await renderDismissal('android');
  const afterClose = jest.fn();
  await modal.close(afterClose);
  expect(afterClose).toHaveBeenCalledTimes(1);
});

describe('on iOS', () => {
  test('afterClose waits for the dismissal', async () => {
    const modal = await renderDismissal('ios');
    const afterClose = jest.fn();
    await modal.sendEvent('onShow');
    await modal.close(afterClose);
    expect(afterClose).not.toHaveBeenCalled();
    await modal.sendEvent('onDismiss');
    expect(afterClose).toHaveBeenCalledTimes(1);
  });

  test('a second close keeps the first afterClose', async () => {
    const modal = await renderDismissal('ios');
    const afterClose = jest.fn();
    await modal.sendEvent('onShow');
    await modal.close(afterClose);
    await modal.close();
    await modal.sendEvent('onDismiss');
    expect(afterClose).toHaveBeenCalledTimes(1);
  });

  test('the dismissal waits for the presentation', async () => {
    const modal = await renderDismissal('ios');
    await modal.close();
    expect(modal.isVisible()).toBe(true);
    await modal.sendEvent('onShow');
    expect(modal.isVisible()).toBe(false);
  });

  test('the dismissal waits for the modal above', async () => {
    const modal = await renderDismissal('ios', { isCovered: true });
    await modal.sendEvent('onShow');
    await modal.close();
    expect(modal.isVisible()).toBe(true);
    await modal.rerender({ isCovered: false });
    expect(modal.isVisible()).toBe(false);
  });

  test('a modal that stays mounted is presented again', async () => {
    const modal = await renderDismissal('ios');
    await modal.sendEvent('onShow');
    await modal.close();
    await modal.sendEvent('onDismiss');
    await modal.sendEvent('onShow');
    expect(modal.isVisible()).toBe(true);
  });
});
