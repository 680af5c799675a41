import type { ColorRole } from '~/theme/palettes';

import type { ArticleId } from './articleCatalog';

/** The side of the square in which each motif is drawn. */
export const MOTIF_SIZE = 96;

interface Artwork {
  color: ColorRole;
  sun: { cx: number; cy: number; r: number };
  /** An SVG path that is stroked over the sun. */
  path: string;
}

/** No motif suggests rotation, which is unpleasant to look at with vertigo. */
export const ARTICLE_ARTWORK: Record<ArticleId, Artwork> = {
  // An ear.
  disease: {
    color: 'primary',
    sun: { cx: 63, cy: 33, r: 15 },
    path: 'M29 40a18 18 0 0 1 36 0c0 14-12 15-13 26a9.5 9.5 0 0 1-19 0M39 41a8 8 0 0 1 16 0M39 41v3a5 5 0 0 1 0 10',
  },
  // A level horizon.
  attack: {
    color: 'fullness',
    sun: { cx: 48, cy: 36, r: 15 },
    path: 'M20 58h56M31 67h34M41 76h14',
  },
  // A first-aid cross.
  urgentHelp: {
    color: 'episode',
    sun: { cx: 64, cy: 33, r: 14 },
    path: 'M39 24h18v15h15v18h-15v15h-18v-15h-15v-18h15z',
  },
  // A salt shaker.
  salt: {
    color: 'muffled',
    sun: { cx: 63, cy: 56, r: 15 },
    path: 'M35 38h24l5 32q0 5-5 5h-24q-5 0-5-5zM35 38v-5a12 12 0 0 1 24 0v5M43 30h.1M51 30h.1M42 60h.1M51 55h.1M49 66h.1',
  },
  // A steaming cup.
  habits: {
    color: 'ringing',
    sun: { cx: 64, cy: 32, r: 13 },
    path: 'M26 44h36v10a16 16 0 0 1-16 16h-4a16 16 0 0 1-16-16zM62 48h4a7 7 0 0 1 0 14h-6M26 77h38M37 35q-4-4 0-8t0-8M48 35q-4-4 0-8t0-8',
  },
  // A cloud and wind.
  weather: {
    color: 'pressure',
    sun: { cx: 64, cy: 33, r: 14 },
    path: 'M32 58a11 11 0 0 1 0-22a15 15 0 0 1 29 3a9.5 9.5 0 0 1 2 19zM26 67h28M62 67h8M36 75h26',
  },
  // An audiogram with a low-frequency loss.
  hearingTest: {
    color: 'leftEar',
    sun: { cx: 64, cy: 58, r: 14 },
    path: 'M21 23v51h54M30 57l8 8m0-8l-8 8M46 43l8 8m0-8l-8 8M63 28l8 8m0-8l-8 8',
  },
  // Two speech bubbles.
  clinicians: {
    color: 'success',
    sun: { cx: 31, cy: 33, r: 14 },
    path: 'M29 28h24q7 0 7 7v12q0 7-7 7h-15l-9 8v-8q-7 0-7-7v-12q0-7 7-7zM68 44q7 0 7 7v10q0 7-7 7v8l-9-8h-10q-5 0-6-5M33 41h16',
  },
};
