import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, type Role as AccessibilityRole} from 'react-native';
import type {MemoryPlatform} from '../dev/headless/MemoryPlatform';
import {DEMO_STAFF} from '../dev/seed/logins';
import type {Section} from '../src/domain/permissions';
import type {Role} from '../src/domain/types';

type Name = string | RegExp;

/** Advances the fake clock, and lets pending promises and renders finish. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name: Name) {
  return screen.getByRole('button', {name});
}

export async function pressControl(role: AccessibilityRole, name: Name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(0);
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Matches labels alone, because a button that shows a count can have the same text as a key. */
export async function pressDigits(digits: string) {
  for (const digit of digits) {
    fireEvent.press(screen.getByLabelText(digit));
    await advanceTime(0);
  }
}

export async function fillField(label: string, text: string) {
  const input = screen
    .getAllByLabelText(label)
    .find(element => element.props.onChangeText);
  fireEvent.changeText(input!, text);
  await advanceTime(0);
}

export async function enterPin(pin: string) {
  await pressDigits(pin);
  await pressButton('Enter');
}

export async function unlockAs(role: Role) {
  const {displayName, pin} = DEMO_STAFF.find(member => member.role === role)!;
  await pressButton(displayName);
  await enterPin(pin);
}

export function openSection(section: Section) {
  return pressControl('tab', section);
}

export async function setOnline(platform: MemoryPlatform, isOnline: boolean) {
  platform.setOnline(isOnline);
  await advanceTime(0);
}

export async function returnFromBackground() {
  const listeners = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = listeners.calls.filter(
    (_call, index) =>
      listeners.results[index].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener('active')));
  await advanceTime(0);
}

export async function selectChoice(fieldLabel: string, choiceLabel: string) {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  await pressControl('radio', choiceLabel);
}
