import { createCirclePath } from './motifs';

const SEA = [
  { d: createCirclePath(160, 88, 74), fill: 'tone', opacity: 0.14 },
  { d: createCirclePath(268, 44, 17), fill: 'sand' },
  {
    d: 'M30 62q7-8 14 0q7-8 14 0M56 38q5-6 10 0q5-6 10 0',
    stroke: 'tone',
    strokeWidth: 2.5,
    opacity: 0.55,
  },
  { d: 'M0 142q20-12 40 0t40 0 40 0 40 0 40 0 40 0 40 0 40 0v38H0Z', fill: 'water', opacity: 0.55 },
  { d: 'M22 164q10-7 20 0t20 0M250 162q10-7 20 0t20 0', stroke: 'paper', strokeWidth: 3 },
];

const HILLS = [
  { d: createCirclePath(42, 92, 26), fill: 'sand' },
  { d: 'M0 120q70-36 150-4t170-26v90H0Z', fill: 'tone', opacity: 0.2 },
  { d: 'M0 156q150-36 320 0v24H0Z', fill: 'tone', opacity: 0.28 },
  { d: 'M264 58a10 10 0 0 1 2-20 16 16 0 0 1 30-3 12 12 0 0 1 6 23Z', fill: 'paper' },
];

const TABLE = [
  { d: createCirclePath(22, 22, 62) + createCirclePath(300, 112, 52), fill: 'tone', opacity: 0.14 },
  { d: 'M0 140h320v40H0Z', fill: 'sand' },
  { d: 'M30 152l-8 18M80 152l-5 18M240 152l5 18M290 152l8 18', stroke: 'paper', opacity: 0.6 },
  { d: 'M262 28v16M254 36h16M58 102v12M52 108h12', stroke: 'water' },
];

const RAINBOW = [
  { d: 'M10 180a150 150 0 0 1 300 0', stroke: 'tone', strokeWidth: 22, opacity: 0.18 },
  { d: 'M36 180a124 124 0 0 1 248 0', stroke: 'sand', strokeWidth: 22, opacity: 0.55 },
  { d: 'M62 180a98 98 0 0 1 196 0', stroke: 'water', strokeWidth: 22, opacity: 0.35 },
  { d: 'M32 26v16M24 34h16M290 36v12M284 42h12', stroke: 'sand' },
];

export const BACKDROPS = { sea: SEA, hills: HILLS, table: TABLE, rainbow: RAINBOW };
