/** Calls `listener(value, previousValue)` whenever the selected value changes. */
export function subscribeToSelector(store, selectValue, listener) {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) listener(currentValue, previousValue);
  });
}
