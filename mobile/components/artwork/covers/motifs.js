// A drawing is a list of SVG paths. `fill` and `stroke` are keys of ArticleCover's palette.
// Motifs fit a 120 by 120 box.

export const createCirclePath = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

function createBoxPath(x, y, width, height, radius) {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return [
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}`,
    `v${innerHeight}${arc} ${-radius} ${radius}`,
    `h${-innerWidth}${arc} ${-radius} ${-radius}`,
    `v${-innerHeight}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

export const MOTIFS = {
  lighthouse: [
    { d: 'M60 28 2 12v32ZM60 28l58-16v32Z', fill: 'sand', opacity: 0.6 },
    { d: 'M48 42h24l8 68H40Z', fill: 'paper' },
    { d: 'M46.4 56h27.2l1.6 14H44.8ZM43 84h34l1.7 14H41.3Z', fill: 'tone' },
    { d: createBoxPath(50, 18, 20, 22, 3), fill: 'sand' },
    { d: `M44 20 60 3l16 17Z${createBoxPath(41, 37, 38, 7, 3)}`, fill: 'tone' },
    { d: 'M12 122q48-32 96 0Z', fill: 'sand' },
  ],
  house: [
    { d: createBoxPath(82, 18, 13, 30, 3), fill: 'water' },
    { d: 'M20 56 60 20l40 36v60H20Z', fill: 'paper' },
    { d: 'M10 62 60 16l50 46', stroke: 'tone', strokeWidth: 11 },
    { d: 'M32 116V90a11 11 0 0 1 22 0v26Z', fill: 'tone' },
    { d: createBoxPath(66, 78, 23, 22, 4) + createCirclePath(60, 54, 8), fill: 'sand' },
  ],
  kit: [
    { d: 'M42 36V24q0-7 7-7h22q7 0 7 7v12', stroke: 'sand', strokeWidth: 8 },
    { d: createBoxPath(6, 34, 108, 78, 16), fill: 'tone' },
    { d: createCirclePath(60, 73, 27), fill: 'paper' },
    { d: 'M60 54c8 10 13 16 13 23a13 13 0 0 1-26 0c0-7 5-13 13-23Z', fill: 'water' },
  ],
  sailboat: [
    { d: 'M64 4q40 36 42 80H64Z', fill: 'paper' },
    { d: 'M56 22 16 84h40Z', fill: 'sand' },
    { d: 'M60 4v90', stroke: 'tone' },
    { d: 'M8 92h104q-8 24-28 24H36Q16 116 8 92Z', fill: 'tone' },
  ],
  juice: [
    { d: 'M68 34V12l22-7', stroke: 'water', strokeWidth: 6 },
    { d: createBoxPath(28, 30, 64, 88, 9), fill: 'tone' },
    { d: 'M28 50h64v50H28Z', fill: 'paper' },
    { d: createCirclePath(60, 75, 18), fill: 'sand' },
    { d: 'M60 63v24M50 69l20 12M70 69 50 81', stroke: 'paper', strokeWidth: 2.5 },
  ],
  mug: [
    { d: 'M28 40q-8-9 0-17t0-17M50 40q-8-9 0-17t0-17', stroke: 'water' },
    { d: 'M68 66c26-2 26 32 0 30', stroke: 'tone', strokeWidth: 8 },
    { d: 'M6 52h66v44q0 20-20 20H26Q6 116 6 96Z', fill: 'tone' },
    { d: 'M6 72h66v14H6Z', fill: 'sand' },
    { d: createBoxPath(99, 20, 16, 86, 8), fill: 'paper' },
    { d: 'M107 54v48', stroke: 'tone', strokeWidth: 6 },
    { d: createCirclePath(107, 105, 11), fill: 'tone' },
  ],
  bowl: [
    { d: 'M66 44 108 4M76 48l42-32', stroke: 'water', strokeWidth: 5 },
    {
      d: 'M16 66a15 15 0 0 1 12-22 19 19 0 0 1 32-11 19 19 0 0 1 32 11 15 15 0 0 1 12 22Z',
      fill: 'paper',
    },
    { d: 'm38 50 5-3M58 43l5 2M76 53l5-3M54 56h5', stroke: 'sand', strokeWidth: 3 },
    { d: 'M6 64h108q-2 34-34 44v9H40v-9Q8 98 6 64Z', fill: 'tone' },
    { d: 'M28 84q8-8 16 0t16 0 16 0 16 0', stroke: 'sand' },
  ],
  scale: [
    { d: 'M60 24C30 8 20 62 52 66h16c32-4 22-58-8-42Z', fill: 'sand' },
    { d: 'M60 22Q60 4 78 4q0 18-18 18Z', fill: 'water' },
    { d: 'M16 69h88M60 70v12', stroke: 'tone', strokeWidth: 8 },
    { d: createBoxPath(12, 80, 96, 36, 12), fill: 'tone' },
    { d: createBoxPath(40, 89, 40, 18, 5), fill: 'paper' },
  ],
  chart: [
    { d: createBoxPath(0, 18, 120, 90, 14), fill: 'paper' },
    { d: 'M0 48h120v36H0Z', fill: 'water', opacity: 0.35 },
    {
      d: 'M12 74c14 4 16-38 28-38s12 42 26 42 14-22 22-22 8 8 16 8',
      stroke: 'tone',
      strokeWidth: 5,
    },
    { d: createCirclePath(104, 64, 8), fill: 'sand' },
  ],
  meter: [
    { d: createBoxPath(53, 0, 14, 32, 3), fill: 'sand' },
    { d: createBoxPath(26, 24, 68, 94, 20), fill: 'tone' },
    { d: createBoxPath(36, 38, 48, 44, 8) + createCirclePath(60, 100, 8), fill: 'paper' },
    { d: 'm49 61 8 8 15-17', stroke: 'water', strokeWidth: 6 },
  ],
  ball: [
    { d: 'M0 48h12M-8 66h16M0 84h12', stroke: 'sand', strokeWidth: 6 },
    { d: createCirclePath(66, 66, 46), fill: 'paper', stroke: 'tone' },
    { d: 'm66 47 18 13-7 21H55l-7-21Z', fill: 'tone' },
    {
      d: 'M66 48V33L50 23M66 33l16-10M83 60l14-4 5-18M97 56l15 12M77 81l8 12 19-1M85 93l-6 17M55 81l-8 12-19-1M47 93l6 17M49 60l-14-4-5-18M35 56 20 68',
      stroke: 'tone',
    },
  ],
  kite: [
    { d: 'M46 84c-4 26-26 6-38 32', stroke: 'water' },
    { d: 'M92 2 42 24l4 62 58-28Z', fill: 'tone' },
    { d: 'M92 2 72 41 42 24Z', fill: 'paper' },
    { d: 'M72 41 46 86l58-28Z', fill: 'sand' },
  ],
  backpack: [
    { d: 'M47 20c0-18 26-18 26 0', stroke: 'tone', strokeWidth: 6 },
    { d: createBoxPath(10, 66, 100, 42, 10), fill: 'water' },
    {
      d: 'M22 54a36 36 0 0 1 36-36h4a36 36 0 0 1 36 36v52q0 12-12 12H34q-12 0-12-12Z',
      fill: 'tone',
    },
    { d: createBoxPath(35, 70, 50, 36, 9), fill: 'sand' },
    { d: 'M44 82h32M70 82v9M42 48h36', stroke: 'paper' },
  ],
  suitcase: [
    { d: 'M46 36V6h28v30', stroke: 'water', strokeWidth: 6 },
    { d: createCirclePath(38, 113, 7) + createCirclePath(82, 113, 7), fill: 'sand' },
    { d: createBoxPath(20, 32, 80, 78, 14), fill: 'tone' },
    { d: 'M38 48v46M52 48v46', stroke: 'paper' },
    { d: createCirclePath(78, 58, 11), fill: 'sand' },
  ],
  umbrella: [
    { d: 'M60 54v50c0 16-22 16-22 0', stroke: 'water', strokeWidth: 6 },
    { d: 'M4 62a56 54 0 0 1 112 0q-19-14-37 0-19-14-38 0Q23 48 4 62Z', fill: 'tone' },
    { d: 'M60 8Q40 26 41 62q19-14 38 0Q80 26 60 8Z', fill: 'paper' },
    { d: 'M92 108c-30-18-12-38 0-24 12-14 30 6 0 24Z', fill: 'sand' },
  ],
  heart: [
    { d: 'M60 112C-30 58 22-10 60 32 98-10 150 58 60 112Z', fill: 'tone' },
    { d: 'M36 52q6 6 12 0M72 52q6 6 12 0M48 70q12 12 24 0', stroke: 'paper' },
  ],
};
