import { fixedColors } from './tokens';

const stroke = (d: string, strokeWidth: number, color: string) => ({
  d,
  strokeWidth,
  stroke: color,
  strokeLinecap: 'round' as const,
  transform: 'rotate(40 50 50)',
});

const bristles = [19, 27, 35, 43, 51].map((y) => `M31 ${y}H69`).join('');

export const markViewBox = '0 0 100 100';

/** The Roundbrush mark, for an emerald ground: bristles, barrel, neck, grip. */
export const markPaths = [
  stroke(bristles, 3.5, fixedColors.mint),
  stroke('M50 19V51', 18, fixedColors.white),
  stroke('M50 56V72', 6, fixedColors.white),
  stroke('M50 72V92', 11, fixedColors.white),
];
