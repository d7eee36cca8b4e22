import kebabCase from 'lodash/kebabCase';

import type { InstalledApp } from '@/services/Blocker';

/** `glyphPath` is a stroked SVG path on a 40 × 40 grid. */
function buildApp(label: string, color: string, glyphPath: string): InstalledApp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40">
    <rect width="40" height="40" rx="11" fill="${color}"/>
    <path d="${glyphPath}" fill="none" stroke="#fff" stroke-width="2.4"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return {
    token: `example.${kebabCase(label)}`,
    label,
    iconUri: `data:image/svg+xml,${encodeURIComponent(svg)}`,
  };
}

export const SAMPLE_APPS = [
  buildApp(
    'Browser',
    '#2F7FD6',
    'M10 20a10 10 0 1 0 20 0a10 10 0 1 0-20 0h20M20 10q-8 10 0 20q8-10 0-20',
  ),
  buildApp('Card games', '#C8403A', 'M20 9l9 11l-9 11l-9-11z'),
  buildApp('Chat', '#2FA465', 'M11 12h18v13h-10l-5 5v-5h-3z'),
  buildApp('Mail', '#4C6EDB', 'M10 13h20v14h-20zl10 8l10-8'),
  buildApp('Music', '#E0527A', 'M20 26a4 4 0 1 1-8 0a4 4 0 1 1 8 0v-16l8 4'),
  buildApp('News', '#4A5563', 'M12 13h16M12 20h16M12 27h9'),
  buildApp('Photo feed', '#A653C9', 'M10 11h20v18h-20zM10 26l7-7l9 10M25 16v.1'),
  buildApp('Podcasts', '#7357D9', 'M11 18v4M17 12v16M23 15v10M29 18v4'),
  buildApp('Puzzles', '#E39A1C', 'M11 11h18v18h-18zM20 11v18M11 20h18'),
  buildApp('Shopping', '#EA7130', 'M12 16h16l1 14h-18zM16 19v-5a4 4 0 0 1 8 0v5'),
  buildApp(
    'Sports scores and live match commentary',
    '#1B9A9A',
    'M14 11h12v7a6 6 0 0 1-12 0zM20 24v5M15 29h10',
  ),
  buildApp('Videos', '#DB3E4D', 'M16 12l13 8l-13 8z'),
];
