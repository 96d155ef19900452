export const ENDING_DURATION_MS = 1700;
export const LANDING_TIME_MS = 840;

const RELEASE_TIME_MS = 480;
const DIMMED_TOWER_OPACITY = 0.58;

/** `drop` follows a completion and `settle` a gap; `crossfade` replaces both under Reduce Motion. */
export type EndingMotion = 'drop' | 'settle' | 'crossfade';

export interface EndingFrame {
  moldOpacity: number;
  lightOpacity: number;
  flashOpacity: number;
  blockOpacity: number;
  /** From 0 in the mold to 1 on the roof. */
  fallProgress: number;
  blockScaleY: number;
  cableOffsetY: number;
  /** From 0 to 1 while the ring of light spreads; 0 hides it. */
  ringProgress: number;
  towerOpacity: number;
  towerOffsetY: number;
}

const STILL_FRAME: EndingFrame = {
  moldOpacity: 1,
  lightOpacity: 1,
  flashOpacity: 0,
  blockOpacity: 0,
  fallProgress: 0,
  blockScaleY: 1,
  cableOffsetY: 0,
  ringProgress: 0,
  towerOpacity: DIMMED_TOWER_OPACITY,
  towerOffsetY: 0,
};

/** Rises linearly from 0 at `startMs` to 1 at `endMs`. */
function getRamp(timeMs: number, startMs: number, endMs: number): number {
  'worklet';
  return Math.min(Math.max((timeMs - startMs) / (endMs - startMs), 0), 1);
}

/** Rises from 0 at `startMs` to 1 and returns to 0 at `endMs`, as a thrown object does. */
function getArc(timeMs: number, startMs: number, endMs: number): number {
  'worklet';
  const progress = getRamp(timeMs, startMs, endMs);
  return 4 * progress * (1 - progress);
}

function getTowerOpacity(brightness: number): number {
  'worklet';
  return DIMMED_TOWER_OPACITY + (1 - DIMMED_TOWER_OPACITY) * brightness;
}

function getDropFrame(timeMs: number): EndingFrame {
  'worklet';
  const sinceLandingMs = timeMs - LANDING_TIME_MS;
  const lift = 0.05 * getArc(timeMs, 260, RELEASE_TIME_MS + 80);
  const fall = getRamp(timeMs, RELEASE_TIME_MS, LANDING_TIME_MS) ** 2;
  const bounce = 0.06 * getArc(sinceLandingMs, 70, 290) + 0.012 * getArc(sinceLandingMs, 290, 400);
  return {
    moldOpacity: 1 - getRamp(timeMs, 160, 460),
    // The flash covers the moment at which the light becomes the block.
    lightOpacity: 1 - getRamp(timeMs, 180, 240),
    blockOpacity: getRamp(timeMs, 120, 180),
    flashOpacity: 0.95 * (getRamp(timeMs, 0, 160) - getRamp(timeMs, 220, 560)),
    fallProgress: fall - lift - bounce,
    blockScaleY: 1 - 0.045 * getArc(sinceLandingMs, 0, 130),
    cableOffsetY: -36 * getRamp(timeMs, 200, 520) ** 2,
    ringProgress: 1 - (1 - getRamp(sinceLandingMs, 0, 720)) ** 3,
    towerOpacity: getTowerOpacity(getRamp(sinceLandingMs, 0, 260)),
    towerOffsetY: 4 * getArc(sinceLandingMs, 0, 200),
  };
}

function getSettleFrame(timeMs: number): EndingFrame {
  'worklet';
  return {
    ...STILL_FRAME,
    lightOpacity: 1 - getRamp(timeMs, 0, 500),
    moldOpacity: 1 - getRamp(timeMs, 300, 700),
    blockOpacity: getRamp(timeMs, 300, 700),
    fallProgress: (1 - Math.cos(Math.PI * getRamp(timeMs, 550, 1350))) / 2,
  };
}

function getCrossfadeFrame(timeMs: number): EndingFrame {
  'worklet';
  const progress = getRamp(timeMs, 100, LANDING_TIME_MS);
  return {
    ...STILL_FRAME,
    lightOpacity: 1 - progress,
    moldOpacity: 1 - progress,
    blockOpacity: progress,
    fallProgress: 1,
    towerOpacity: getTowerOpacity(progress),
  };
}

/** Every motion starts from the picture of a running session, which is its frame at time 0. */
export function getEndingFrame(motion: EndingMotion, timeMs: number): EndingFrame {
  'worklet';
  switch (motion) {
    case 'drop':
      return getDropFrame(timeMs);
    case 'settle':
      return getSettleFrame(timeMs);
    case 'crossfade':
      return getCrossfadeFrame(timeMs);
  }
}
