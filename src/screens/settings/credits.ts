interface Credit {
  name: string;
  /** The authors, and what Culmina uses. */
  description: string;
  license: string;
  url: string;
}

const DATA_CREDITS: Credit[] = [
  {
    name: 'OpenNGC',
    description:
      'NGC and IC objects, by Mattia Verga; merged and corrected for Culmina',
    license: 'CC BY-SA 4.0',
    url: 'https://github.com/mattiaverga/OpenNGC',
  },
  {
    name: 'd3-celestial',
    description:
      'Sky data by Olaf Frohn, with stars from XHIP by Anderson and Francis, the IAU’s constellations and Jose R. Vieira’s Milky Way',
    license: 'BSD-3-Clause',
    url: 'https://github.com/ofrohn/d3-celestial',
  },
  {
    name: 'Stellarium',
    description:
      'Cross-references between catalogues. Sky photographs are credited where they appear',
    license: 'GPL-2.0-or-later',
    url: 'https://stellarium.org',
  },
  {
    name: 'World Magnetic Model',
    description:
      'True north for the sky map, by NOAA NCEI and the British Geological Survey, through the geomagnetism library',
    license: 'Public domain; library Apache-2.0',
    url: 'https://github.com/naturalatlas/geomagnetism',
  },
];

const SOFTWARE_CREDITS: Credit[] = [
  {
    name: 'Astronomy Engine',
    description: 'Sun, moon and planets, by Don Cross',
    license: 'MIT',
    url: 'https://github.com/cosinekitty/astronomy',
  },
  {
    name: 'React Native',
    description: 'By Meta and contributors',
    license: 'MIT',
    url: 'https://reactnative.dev',
  },
  {
    name: 'Expo',
    description: 'By 650 Industries',
    license: 'MIT',
    url: 'https://github.com/expo/expo',
  },
  {
    name: 'React Native Skia',
    description: 'The sky map’s graphics, by Shopify',
    license: 'MIT',
    url: 'https://github.com/Shopify/react-native-skia',
  },
  {
    name: 'Reanimated',
    description: 'Gestures and motion, by Software Mansion',
    license: 'MIT',
    url: 'https://github.com/software-mansion/react-native-reanimated',
  },
  {
    name: 'TanStack Query',
    description: 'The offline cache, by Tanner Linsley',
    license: 'MIT',
    url: 'https://github.com/TanStack/query',
  },
  {
    name: 'Inter',
    description: 'The typeface, by the Inter Project Authors',
    license: 'OFL-1.1',
    url: 'https://github.com/rsms/inter',
  },
  {
    name: 'Material Design Icons',
    description: 'By Pictogrammers',
    license: 'Apache-2.0',
    url: 'https://pictogrammers.com',
  },
];

export const CREDIT_SECTIONS = [
  { title: 'Sky data', credits: DATA_CREDITS },
  { title: 'Built with', credits: SOFTWARE_CREDITS },
];
