import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './renderApp';

type Name = string | RegExp;

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function pressTab(name: Name) {
  return pressControl('tab', name);
}

/** Returns the text input that has label. */
export function getInput(label: Name) {
  return screen.getByLabelText(label);
}

export async function enterText(label: Name, text: string) {
  fireEvent.changeText(getInput(label), text);
  await advanceTime();
}

/** Presses twice before any promise settles. */
export async function pressButtonTwice(name: string | RegExp) {
  const button = screen.getByRole('button', {name});
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}
