function parseChannels(colorHex: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(colorHex.slice(offset, offset + 2), 16));
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Mixes two `#RRGGBB` colours. `ratio` is the share of `to`, from 0 to 1. */
export function mixColors(from: string, to: string, ratio: number): string {
  const toChannels = parseChannels(to);
  const channels = parseChannels(from).map(
    (value, index) => value + ((toChannels[index] ?? value) - value) * ratio,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

export function addAlpha(colorHex: string, alpha: number): string {
  return `${colorHex}${formatChannel(alpha * 255)}`;
}
