import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../tests/support/renderScreen.js';
import { LabeledSlider } from './LabeledSlider.js';

function renderSlider(value) {
  const onCommit = jest.fn();
  const { services } = renderScreen({
    Test: () => <LabeledSlider label="Strength" value={value} detent={50} onCommit={onCommit} />,
  });
  return { onCommit, haptics: services.haptics };
}

it('snaps a value within 2 of the detent', () => {
  const { onCommit } = renderSlider(80);

  fireEvent(screen.getByTestId('Strength slider'), 'slidingComplete', 52);

  expect(onCommit).toHaveBeenCalledWith(50);
});

it('plays one haptic while a drag crosses the detent', () => {
  const { haptics } = renderSlider(80);

  for (const value of [60, 52, 50, 48, 40]) {
    fireEvent(screen.getByTestId('Strength slider'), 'valueChange', value);
  }

  expect(haptics.playSelection).toHaveBeenCalledTimes(1);
});

it.each([
  ['increment', 80, 85],
  ['decrement', 80, 75],
  ['increment', 98, 100],
])('commits the screen reader action %s from %i as %i', (actionName, value, expectedValue) => {
  const { onCommit } = renderSlider(value);

  fireEvent(screen.getByRole('adjustable', { name: 'Strength' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onCommit).toHaveBeenCalledWith(expectedValue);
});
