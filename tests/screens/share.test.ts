import { screen } from '@testing-library/react-native';

import { ShareFrame } from '@/features/share/ShareFrame';

import { buildMonthlySessions } from '../support/records';
import { renderNewDevice, runAndSettle } from '../support/renderApp';
import { getPosterSummary } from '../support/screenQueries';
import {
  getButton,
  getHeading,
  pressButton,
  pressButtonTwice,
  pressRadio,
  waitForPaint,
} from '../support/userActions';

const MONTH_SUMMARY = 'Preview: September 2026, 0.42 h, Math 0.42 h';
const CITY_SUMMARY = 'Preview: Jul 2026 – Sep 2026, 0.83 h, Math 0.83 h';

async function renderShare(initialUrl = '/') {
  const sessions = buildMonthlySessions('2026-05', '2026-08', '2026-09');
  const device = await renderNewDevice({ sessions, initialUrl });
  await pressButton('Share');
  return device;
}

async function exportImage() {
  await pressButton('Export');
  await waitForPaint();
}

describe('the preview', () => {
  it.each([
    ['/', MONTH_SUMMARY],
    ['/city', CITY_SUMMARY],
  ])('opened from %s shows "%s"', async (initialUrl, expected) => {
    await renderShare(initialUrl);

    expect(getPosterSummary()).toBe(expected);
  });

  it('follows the chosen range', async () => {
    await renderShare();

    await pressRadio('All months');

    expect(getPosterSummary()).toBe(CITY_SUMMARY);
  });

  it('has its own tagline with nothing built', async () => {
    await renderNewDevice({ initialUrl: '/share' });

    expect(screen.getByText('A city starts with one block.')).toBeVisible();
  });

  it('offers the larger size through the Paywall', async () => {
    await renderShare();

    await pressButton('2160 × 3840 with Pro');

    expect(getHeading('Share in full detail')).toBeVisible();
  });
});

describe('Export', () => {
  it('is busy until the share sheet closes', async () => {
    const device = await renderShare();
    let closeShareSheet;
    device.files.sharePng.mockReturnValue(new Promise((resolve) => (closeShareSheet = resolve)));

    await exportImage();
    expect(getButton('Creating the image…')).toBeBusy();

    await runAndSettle(closeShareSheet);
    expect(getButton('Export')).toBeEnabled();
  });

  it('captures once from a double tap', async () => {
    const device = await renderShare();

    await pressButtonTwice('Export');
    await waitForPaint();

    expect(device.imageCapture.capturePng).toHaveBeenCalledTimes(1);
  });

  it('keeps its poster when the range changes meanwhile', async () => {
    await renderShare();
    await pressButton('Export');

    await pressRadio('All months');

    const [, exportFrame] = screen.UNSAFE_getAllByType(ShareFrame);
    expect(exportFrame.props.poster.period).toBe('September 2026');
  });

  it('shares nothing once the screen has closed', async () => {
    const device = await renderShare();
    await pressButton('Export');

    await pressButton('Close');
    await waitForPaint();

    expect(device.files.sharePng).not.toHaveBeenCalled();
  });

  it('releases the capture when sharing fails', async () => {
    const device = await renderShare();
    const release = jest.fn();
    device.imageCapture.capturePng.mockResolvedValue({ uri: 'file:///capture.png', release });
    device.files.sharePng.mockRejectedValue(new Error('no space left on device'));

    await exportImage();

    expect(release).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['imageCapture', 'capturePng'],
    ['files', 'sharePng'],
  ])('reports a failure of %s.%s and can be repeated', async (service, method) => {
    const device = await renderShare();
    device[service][method].mockRejectedValueOnce(new Error('no space left on device'));

    await exportImage();
    expect(screen.getByText(/^The image could not be exported/)).toBeVisible();

    await exportImage();
    expect(device[service][method]).toHaveBeenCalledTimes(2);
  });
});
