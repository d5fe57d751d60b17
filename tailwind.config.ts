import mapValues from 'lodash/mapValues';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';

import { FONTS } from './constants/fonts';
import { PALETTES } from './constants/palette';

export default {
  content: { relative: true, files: ['./{app,components}/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's type file is not a module.
  presets: [require('nativewind/preset')],
  // Colors follow the system through variables. The default, `media`, throws under the web dev server.
  darkMode: 'class',
  // React Native for Web brings its own reset.
  corePlugins: { preflight: false },
  theme: {
    colors: { transparent: 'transparent', ...mapValues(PALETTES.light, (_, name) => `var(--${name})`) },
    fontFamily: FONTS,
    extend: { boxShadow: { DEFAULT: '0px 2px 4px rgba(0, 0, 0, 0.1)' } },
    // Text grows with the reader's setting and spacing does not, in a browser as on a phone.
    spacing: mapValues(defaultTheme.spacing, (size) =>
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ),
  },
} satisfies Config;
