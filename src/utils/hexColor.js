import { colord } from 'colord';

export const hexOf = (color) => colord(color).toHex().toUpperCase();

// Takes "f80", "#FF8800" and the like, with any stray spaces. Gives #RRGGBB, or null.
export function readHex(text) {
  const digits = text.normalize('NFKC').replace(/[\s#]/g, '');
  return /^([\da-f]{3}){1,2}$/i.test(digits) ? hexOf(`#${digits}`) : null;
}
