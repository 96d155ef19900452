import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AppProvider } from '@/features/shell/AppProvider';
import type { CreateServices } from '@/services/Services';

import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';
import { buildSubject } from './records';

interface RenderOptions {
  initialUrl?: string;
  createServices?: CreateServices;
  onCommit?: () => void;
}

/** Jest computes no layout, so every view that asks is told this one. */
export const VIEW_LAYOUT = { x: 0, y: 0, width: 390, height: 600 };

const measuredViews = new WeakSet();

function listUnmeasuredViews() {
  return screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout && !measuredViews.has(node),
  );
}

/** Runs `action`, then pending promises and the first layout of each view that has appeared. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
  const views = listUnmeasuredViews();
  if (views.length === 0) return;
  await runAndSettle(() => {
    for (const view of views) {
      measuredViews.add(view);
      view.props.onLayout({ nativeEvent: { layout: VIEW_LAYOUT }, persist() {} });
    }
  });
}

/** Starts an app process with its real routes. `screen.unmount()` kills it. */
export async function renderApp(
  device: TestDevice,
  { initialUrl, createServices = () => device.services, onCommit = () => {} }: RenderOptions = {},
): Promise<void> {
  device.simulateForeground();
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        <AppProvider createServices={createServices}>{children}</AppProvider>
      </Profiler>
    ),
  });
  await runAndSettle(() => {});
}

/** Renders the app on a new device, which has the subject "Math" unless `subjects` is given. */
export async function renderNewDevice(options: TestDeviceOptions & RenderOptions = {}) {
  const device = await createTestDevice({ subjects: [buildSubject()], ...options });
  await renderApp(device, options);
  return device;
}

/** Kills the process and starts another one `seconds` later. */
export async function relaunchApp(device: TestDevice, seconds = 0): Promise<void> {
  screen.unmount();
  device.clock.advanceTime(seconds);
  await renderApp(device);
}
