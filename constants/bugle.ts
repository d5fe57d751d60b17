const MOUTHPIECE = 'M42 6h16a2 2 0 0 1 2 2c0 4-2.4 6.8-6 8.2V20h-8v-3.8C42.4 14.8 40 12 40 8a2 2 0 0 1 2-2Z';
const COLLAR = 'M45 19h10a2 2 0 0 1 0 4H45a2 2 0 0 1 0-4Z';
const BARREL = 'M46 22h8c.6 13 1.7 26 3.5 37h-15C44.3 48 45.4 35 46 22Z';
const BAND = 'M41.5 61h17a2 2 0 0 1 0 4h-17a2 2 0 0 1 0-4Z';
const BELL = 'M41 67h18c1.6 8 3.6 14.5 7 20H34c3.4-5.5 5.4-12 7-20Z';
const RIM = 'M34 89h32a2.5 2.5 0 0 1 0 5H34a2.5 2.5 0 0 1 0-5Z';

/** An officer's speaking trumpet, bell down: 37 wide and 88 high, centered in a 100 × 100 box. */
export const BUGLE_PATH: string = [MOUTHPIECE, COLLAR, BARREL, BAND, BELL, RIM].join('');
