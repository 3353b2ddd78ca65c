import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Callout, ListRow, Stepper, TextField } from '@varanda/ui';
import { AccessibilityInfo, Dimensions, TextInput } from 'react-native';
import { z } from 'zod';
import { FormText } from './form/fields';
import { useAppForm } from './form/useAppForm';
import { showSuccessToast } from './toast';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

function CityForm() {
  const form = useAppForm(z.object({ city: z.string().min(1) }), { city: '' });
  return (
    <>
      <FormText control={form.control} name="city" label="City" />
      <Button label="Save" onPress={form.handleSubmit(() => {})} />
    </>
  );
}

beforeEach(() => jest.clearAllMocks());

test("a field's error is announced with its label", () => {
  render(<TextField label="City" error="Fill this in" />);

  expect(announce).toHaveBeenCalledWith('City: Fill this in');
});

test('only a danger callout is announced', () => {
  render(
    <>
      <Callout tone="info" text="Processing" />
      <Callout tone="danger" text="Slot just taken" />
    </>,
  );

  expect(announce.mock.calls).toEqual([['Slot just taken']]);
});

test('a toast is announced', () => {
  showSuccessToast('Saved');

  expect(announce).toHaveBeenCalledWith('Saved');
});

test('live text announces its changes but not its initial value', () => {
  const props = { min: 1, max: 9, decreaseLabel: 'Less', increaseLabel: 'More', onChange() {} };
  render(<Stepper {...props} value={1} />);

  screen.rerender(<Stepper {...props} value={2} />);

  expect(announce.mock.calls).toEqual([['2']]);
});

test('a refused submit focuses the invalid input', async () => {
  render(<CityForm />);

  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('Fill this in');
  expect(TextInput.prototype.focus).toHaveBeenCalled();
});

test.each([
  [1, 2],
  [2, undefined],
])('at a font scale of %i a row title has a line limit of %s', (fontScale, expected) => {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window });

  render(<ListRow title="Salão de festas" value="R$60.00" />);

  expect(screen.getByText('Salão de festas').props.numberOfLines).toBe(expected);
});
