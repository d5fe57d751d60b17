// Solid parts run clockwise and the bell's opening runs the other way, so a nonzero fill leaves it open.
const MOUTHPIECE =
  'M43 6h14a2 2 0 0 1 1.6 3.2C57 11.5 54.5 12.5 53.5 16h-7c-1-3.5-3.5-4.5-5.1-6.8A2 2 0 0 1 43 6Z';
const NECK = 'M46.5 15h7l1.1 20q-4.6 1.5-9.2 0Z';
const BARREL = 'M45.3 37q4.7 1.5 9.4 0l2.3 23q-7 2.2-14 0Z';
const BELL =
  'M42.7 62q7.3 2.2 14.6 0c1.5 10 4.2 17 9.5 22.5q1.2 1.2 1.2 2.7a18 6.8 0 0 1-36 0q0-1.5 1.2-2.7C38.5 79 41.2 72 42.7 62Z';
const OPENING = 'M36 87.3a14 3.9 0 0 0 28 0a14 3.9 0 0 0-28 0Z';

/** An officer's speaking trumpet, bell down: 36 wide and 88 high, centered in a 100 × 100 box. */
export const BUGLE_PATH: string = [MOUTHPIECE, NECK, BARREL, BELL, OPENING].join('');
