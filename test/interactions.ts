import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './advanceTime';

/** Longer than the transition of a sheet or a screen. */
const TRANSITION_MS = 500;

export async function waitForTransition(): Promise<void> {
  await advanceTime();
  await advanceTime(TRANSITION_MS);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForTransition();
}

export function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function openSetting(title: string): Promise<void> {
  await pressControl('tab', 'Settings');
  await pressControl('button', new RegExp(`^${title}`));
}
