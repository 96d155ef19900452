import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ENDING_DURATION_MS } from '@/scene/session/endingTimeline';

import type { TestDevice } from './createTestDevice';
import { runAndSettle } from './renderApp';

type Name = string | RegExp;

export const getButton = (name: Name) => screen.getByRole('button', { name });
export const getRadio = (name: Name) => screen.getByRole('radio', { name });
export const getHeading = (name: Name) => screen.getByRole('heading', { name });

async function pressElement(element): Promise<void> {
  await runAndSettle(() => fireEvent.press(element));
}

export const pressButton = (name: Name) => pressElement(getButton(name));
export const pressRadio = (name: Name) => pressElement(getRadio(name));
export const pressSwitch = (name: Name) => pressElement(screen.getByRole('switch', { name }));

/** Both presses arrive before React renders the result of the first. */
export async function pressButtonTwice(name: Name): Promise<void> {
  const button = getButton(name);
  await runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function typeText(label: string, text: string): Promise<void> {
  await runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function openLink(href: string): Promise<void> {
  await runAndSettle(() => router.navigate(href));
}

/** The navigator is the app's only listener, and Jest's BackHandler emits nothing by itself. */
export async function pressAndroidBack(): Promise<void> {
  const [, listener] = jest.mocked(BackHandler.addEventListener).mock.lastCall;
  await runAndSettle(listener);
}

export async function tapSessionScene(): Promise<void> {
  await runAndSettle(() => fireGestureHandler(getByGestureTestId('session-tap')));
}

/** Runs every timer that falls due. React renders after each second, as it does after each tick. */
export async function waitForSeconds(seconds: number): Promise<void> {
  for (let remainingMs = Math.round(seconds * 1000); remainingMs > 0; remainingMs -= 1000) {
    await runAndSettle(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, 1000)));
  }
}

/** Moves both clocks by `seconds`, at least 1, and runs only the timers of the last second. */
export async function skipSeconds(device: TestDevice, seconds: number): Promise<void> {
  device.clock.advanceTime(seconds - 1);
  await waitForSeconds(1);
}

/** Lets a task start that waits for its spinner to be painted. */
export const waitForPaint = () => waitForSeconds(0.05);

export const waitForEnding = () => waitForSeconds(ENDING_DURATION_MS / 1000);

export async function leaveApp(device: TestDevice, seconds: number): Promise<void> {
  await runAndSettle(device.simulateBackground);
  await skipSeconds(device, seconds);
  await runAndSettle(device.simulateForeground);
}

/** Runs a session of `seconds` from Start until Tower is back. */
export async function completeSession(device: TestDevice, seconds = 1500): Promise<void> {
  await pressButton('Start');
  await skipSeconds(device, seconds);
  await waitForEnding();
}

export async function giveUpSession(): Promise<void> {
  await pressButton('Give up');
  await pressElement(screen.getAllByRole('button', { name: 'Give up' }).at(-1));
}

/** Changes the subscription outside the app, which then checks it. */
export async function setProEntitlement(device: TestDevice, isPro: boolean): Promise<void> {
  await runAndSettle(() => device.billing.setProEntitlement(isPro));
}
