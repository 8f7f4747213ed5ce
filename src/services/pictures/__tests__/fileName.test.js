import { Buffer } from 'node:buffer';
import { pictureFileName } from '../fileName';

test.each([
  ['Our garden', 'Our garden 2x.png'],
  ['うちの猫 🐈', 'うちの猫 🐈 2x.png'],
  ['../../Documents/x', 'Documents x 2x.png'],
  ['50% done? A\\B: <yes>', '50 done A B yes 2x.png'],
  ['cat\u202Egnp.exe', 'cat gnp.exe 2x.png'],
  ['. . .', 'Artwork 2x.png'],
])('the title %j is only text in the file name %j', (title, fileName) => {
  expect(pictureFileName(title, 2)).toBe(fileName);
});

test('the longest title fits a file name, with room for the tag that Android adds', () => {
  expect(Buffer.byteLength(pictureFileName('🌻'.repeat(60), 4))).toBeLessThanOrEqual(255 - 9);
});
