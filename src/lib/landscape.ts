import type { DayPeriod } from './day-period';

export interface LandscapePalette {
  sky: readonly [top: string, middle: string, horizon: string];
  sun: string;
  hills: readonly [far: string, middle: string, near: string];
}

export const LANDSCAPE_PALETTES: Record<DayPeriod, LandscapePalette> = {
  morning: {
    sky: ['#25495A', '#4A7078', '#E9B98A'],
    sun: '#FCE6B8',
    hills: ['#7E9483', '#4C6F60', '#27473B'],
  },
  day: { sky: ['#1F4E73', '#35709A', '#BBD9DC'], sun: '#FFF6D9', hills: ['#7FA694', '#4E8068', '#2B5743'] },
  evening: {
    sky: ['#33305A', '#74496B', '#EE9C6B'],
    sun: '#FFD9A0',
    hills: ['#96616E', '#5C4262', '#2F2846'],
  },
  night: { sky: ['#0E1630', '#1A2A4D', '#3C5578'], sun: '#E8ECF5', hills: ['#2A3F5E', '#1B2D47', '#101D31'] },
};

type Point = readonly [x: number, y: number];

/** Each ridge is a start point and two cubic curves, as fractions of the width and of `hillHeight`. */
// prettier-ignore
const RIDGES: readonly (readonly Point[])[] = [
  [[0, 0.82], [0.14, 1.04], [0.26, 0.98], [0.42, 0.8], [0.58, 0.62], [0.78, 0.68], [1, 0.92]],
  [[0, 0.58], [0.16, 0.46], [0.34, 0.54], [0.52, 0.64], [0.7, 0.74], [0.86, 0.68], [1, 0.56]],
  [[0, 0.54], [0.18, 0.66], [0.36, 0.58], [0.54, 0.5], [0.72, 0.42], [0.86, 0.46], [1, 0.56]],
];

export interface LandscapeOptions {
  period: DayPeriod;
  width: number;
  height: number;
  /** The hills keep this height at the bottom, and the sky fills the rest. */
  hillHeight: number;
  /** Keeps gradient ids distinct where several drawings share a document. */
  idPrefix?: string;
}

/** The one drawing behind the verse card, the empty states, the widgets and the app icon. */
export function buildLandscapeSvg(options: LandscapeOptions): string {
  const { period, width, height, hillHeight, idPrefix = '' } = options;
  const { sky, sun, hills } = LANDSCAPE_PALETTES[period];
  const toSkyOffset = (elevation: number): number => Math.max(0, 1 - (elevation * hillHeight) / height);
  const sunCentre = `cx="${width * 0.76}" cy="${height - hillHeight * 0.88}"`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <defs>
      <linearGradient id="${idPrefix}sky" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0" stop-color="${sky[0]}"/>
        <stop offset="${toSkyOffset(1.5)}" stop-color="${sky[1]}"/>
        <stop offset="${toSkyOffset(0.72)}" stop-color="${sky[2]}"/>
      </linearGradient>
      <radialGradient id="${idPrefix}glow">
        <stop offset="0" stop-color="${sun}" stop-opacity="0.6"/>
        <stop offset="1" stop-color="${sun}" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <rect width="${width}" height="${height}" fill="url(#${idPrefix}sky)"/>
    <circle ${sunCentre} r="${hillHeight * 0.78}" fill="url(#${idPrefix}glow)"/>
    <circle ${sunCentre} r="${hillHeight * 0.23}" fill="${sun}"/>
    ${RIDGES.map((ridge, index) => `<path d="${buildHillPath(ridge, options)}" fill="${hills[index]}"/>`).join('')}
  </svg>`;
}

function buildHillPath(ridge: readonly Point[], { width, height, hillHeight }: LandscapeOptions): string {
  const [start, ...curvePoints] = ridge.map(([x, y]) => `${x * width} ${height - y * hillHeight}`);
  return `M${start} C${curvePoints.join(' ')} V${height} H0 Z`;
}
