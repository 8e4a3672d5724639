import { renderHook } from '@testing-library/react-native';
import { useWheelInput } from '@/components/ui/useWheelInput';

async function renderWheelInput() {
  const onChange = jest.fn();
  const hook = await renderHook((value) => useWheelInput(value, onChange), { initialProps: 1 });
  return { ...hook, onChange };
}

test("the user's scroll changes the value", async () => {
  const { result, onChange } = await renderWheelInput();
  result.current.startUserScroll();
  result.current.finishScroll(4);
  expect(onChange).toHaveBeenCalledWith(4);
});

test('a second scroll under the same pointer changes it again', async () => {
  const { result, rerender, onChange } = await renderWheelInput();
  result.current.startUserScroll();
  result.current.finishScroll(4);
  await rerender(4);
  result.current.finishScroll(6);
  expect(onChange).toHaveBeenLastCalledWith(6);
});

test("the wheel's own animation does not overwrite a stepped value", async () => {
  const { result, rerender, onChange } = await renderWheelInput();
  result.current.startUserScroll();
  await rerender(2);
  await rerender(1);
  result.current.finishScroll(2);
  expect(onChange).not.toHaveBeenCalled();
});
