import {screen} from '@testing-library/react-native';

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', {name});
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', {name});
}

/** Returns the accessible names of the matching controls, in screen order. */
export function getControlNames(role: string, name?: RegExp): string[] {
  return screen
    .queryAllByRole(role, {name})
    .map(({props}) => props.accessibilityLabel ?? props['aria-label']);
}
