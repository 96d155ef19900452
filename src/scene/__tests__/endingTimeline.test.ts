import { ENDING_DURATION_MS, getEndingFrame, LANDING_TIME_MS } from '../session/endingTimeline';

const listFrames = (motion) =>
  Array.from({ length: ENDING_DURATION_MS / 10 + 1 }, (_, step) =>
    getEndingFrame(motion, step * 10),
  );

describe.each(['drop', 'settle', 'crossfade'])('the motion "%s"', (motion) => {
  it('starts from the picture of a running session', () => {
    expect(getEndingFrame(motion, 0)).toMatchObject({
      moldOpacity: 1,
      lightOpacity: 1,
      blockOpacity: 0,
      flashOpacity: 0,
      ringProgress: 0,
    });
  });

  it('ends with the block at rest on the roof and the mold gone', () => {
    expect(getEndingFrame(motion, ENDING_DURATION_MS)).toMatchObject({
      moldOpacity: 0,
      lightOpacity: 0,
      blockOpacity: 1,
      fallProgress: 1,
      blockScaleY: 1,
      towerOffsetY: 0,
    });
  });

  it('never moves the block into the tower', () => {
    expect(Math.max(...listFrames(motion).map((frame) => frame.fallProgress))).toBe(1);
  });
});

it('the drop first touches the roof at the time of the haptic', () => {
  const landingIndex = listFrames('drop').findIndex((frame) => frame.fallProgress === 1);

  expect(landingIndex * 10).toBe(LANDING_TIME_MS);
});

it('a gap settles with no flash or ring', () => {
  for (const frame of listFrames('settle')) {
    expect(frame).toMatchObject({ flashOpacity: 0, ringProgress: 0 });
  }
});

it('nothing moves under Reduce Motion', () => {
  for (const frame of listFrames('crossfade')) {
    expect(frame).toMatchObject({
      fallProgress: 1,
      blockScaleY: 1,
      cableOffsetY: 0,
      towerOffsetY: 0,
      ringProgress: 0,
    });
  }
});
