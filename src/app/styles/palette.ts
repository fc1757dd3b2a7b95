export type ColorScheme = 'light' | 'dark';

/** `marker` colours dots and bars; `fill` colours blocks and avatars, with `colors.text` on top. */
export type Swatch = { marker: string; fill: string };

const PALETTE = {
  red: { marker: '#E54459', fill: { light: '#FFB9C1', dark: '#7A2A36' } },
  orange: { marker: '#E0701A', fill: { light: '#FFCDA0', dark: '#74421A' } },
  yellow: { marker: '#B98A00', fill: { light: '#FFE48F', dark: '#655014' } },
  green: { marker: '#1FA055', fill: { light: '#AEEBC4', dark: '#1F5A38' } },
  teal: { marker: '#0AA199', fill: { light: '#A2ECE7', dark: '#155A56' } },
  blue: { marker: '#1D8FDB', fill: { light: '#B0DAFB', dark: '#1D4F78' } },
  indigo: { marker: '#6F68DE', fill: { light: '#CBC8FA', dark: '#413D8A' } },
  purple: { marker: '#B25BB6', fill: { light: '#EBC3ED', dark: '#66346A' } },
};

export type SwatchName = keyof typeof PALETTE;

const SWATCH_NAMES = Object.keys(PALETTE) as SwatchName[];
const HASH_MULTIPLIER = 21_769;
const HASH_MODULUS = 1_000_003;

export function getNamedSwatch(name: SwatchName, scheme: ColorScheme): Swatch {
  return { marker: PALETTE[name].marker, fill: PALETTE[name].fill[scheme] };
}

/** Maps `key` to a swatch by a stable hash, so that a title or id has the same colour on every phone. */
export function getHashedSwatch(key: string, scheme: ColorScheme): Swatch {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + key.charCodeAt(index)) % HASH_MODULUS;
  }
  return getNamedSwatch(SWATCH_NAMES[hash % SWATCH_NAMES.length] ?? 'teal', scheme);
}
