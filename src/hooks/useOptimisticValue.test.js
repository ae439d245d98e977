import { act, renderHook } from '@testing-library/react-native';
import { useOptimisticValue } from './useOptimisticValue.js';

function renderToggle() {
  const saves = [];
  const saveValue = (value) =>
    new Promise((resolve, reject) => saves.push({ value, resolve, reject }));
  const { result, rerender } = renderHook(
    ({ storedValue, itemId }) => useOptimisticValue(storedValue, saveValue, itemId),
    { initialProps: { storedValue: false, itemId: 'a' } },
  );
  return {
    saves,
    rerender,
    getValue: () => result.current[0],
    changeValue: (value) => act(async () => result.current[1](value)),
  };
}

beforeEach(() => jest.useFakeTimers());

it('shows a change before it is saved', async () => {
  const toggle = renderToggle();

  await toggle.changeValue(true);

  expect(toggle.getValue()).toBe(true);
});

it('rolls back when the save fails', async () => {
  const toggle = renderToggle();
  await toggle.changeValue(true);

  await act(async () => toggle.saves[0].reject(new Error('offline')));

  expect(toggle.getValue()).toBe(false);
});

it('starts a save only after the previous one ends', async () => {
  const toggle = renderToggle();
  await toggle.changeValue(true);
  await toggle.changeValue(false);
  expect(toggle.saves).toHaveLength(1);

  await act(async () => toggle.saves[0].resolve());

  expect(toggle.saves.map((save) => save.value)).toEqual([true, false]);
});

it('follows the stored value again once it has the change', async () => {
  const toggle = renderToggle();
  await toggle.changeValue(true);
  await act(async () => toggle.saves[0].resolve());
  toggle.rerender({ storedValue: true, itemId: 'a' });

  toggle.rerender({ storedValue: false, itemId: 'a' });

  expect(toggle.getValue()).toBe(false);
});

it('does not show a pending change on another item', async () => {
  const toggle = renderToggle();
  await toggle.changeValue(true);

  toggle.rerender({ storedValue: false, itemId: 'b' });

  expect(toggle.getValue()).toBe(false);
});
