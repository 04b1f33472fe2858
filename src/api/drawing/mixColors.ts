const CHANNEL_OFFSETS = [1, 3, 5];

function parseChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

/** Interpolates two `#RRGGBB` colours: `fraction` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = CHANNEL_OFFSETS.map(offset =>
    Math.round(parseChannel(from, offset) * (1 - fraction) + parseChannel(to, offset) * fraction),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}
