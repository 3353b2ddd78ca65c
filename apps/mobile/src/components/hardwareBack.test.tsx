import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Modal } from 'react-native';

let listeners: (() => boolean)[] = [];

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  listeners.unshift(listener);
  return {
    remove() {
      listeners = listeners.filter((other) => other !== listener);
    },
  };
});

/** Calls the listeners newest first until one handles the press, as Android does. */
function pressHardwareBack() {
  return act(async () => listeners.some((listener) => listener()));
}

async function openChangedForm() {
  renderApp('/more');
  await screen.findByText('Sign out');
  act(() => router.push('/profile'));
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Ana Lima');
}

test('the back button asks before leaving a changed form', async () => {
  await openChangedForm();

  await pressHardwareBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the back button closes an open sheet and keeps the form', async () => {
  await openChangedForm();
  fireEvent.press(screen.getByText('Add a photo'));

  act(() =>
    screen
      .UNSAFE_getAllByType(Modal)
      .find(({ props }) => props.visible)
      .props.onRequestClose(),
  );

  expect(screen.queryByText('Gallery')).toBeNull();
  expect(screen.getByDisplayValue('Ana Lima')).toBeOnTheScreen();
});
