import { AsyncStorage, disk, folderOf, pathsIn, save, wipeDevice } from './device';
import * as fc from 'fast-check';
import { sampleContent } from '../../../../test-support/sampleArtworks';
import {
  DamagedArtworkError,
  deleteArtwork,
  listArtworks,
  loadArtwork,
  NewerFormatError,
  renameArtwork,
  StorageFullError,
  thumbnailUriOf,
} from '..';

const strokeCountOf = async (id) => (await loadArtwork(id))?.content.strokes.length ?? 0;
const listedIds = async () => (await listArtworks()).map((artwork) => artwork.id).sort();
const filesIn = (id) => new Map(pathsIn(id).map((path) => [path, disk.files.get(path).toString('base64')]));

// Kills `act` at its first step, then at its second, and so on until it gets through.
async function killAtEveryStep({ prepare, act, check }) {
  for (let step = 1; ; step++) {
    await wipeDevice();
    await prepare();
    disk.killAt(step);
    const [{ status }] = await Promise.allSettled([act()]);
    const wasKilled = disk.isKilled();
    disk.restart();
    await check();
    if (!wasKilled)
      return expect({ status, wasTried: step > 1 }).toEqual({ status: 'fulfilled', wasTried: true });
  }
}

beforeEach(() => wipeDevice());

describe('a kill', () => {
  test('at any step of a save leaves the previous save or the new one, whole', async () => {
    const growth = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 1, maxLength: 4 });
    const property = fc.asyncProperty(growth, fc.boolean(), async (additions, urgent) => {
      const counts = additions.map((_, index) => additions.slice(0, index + 1).reduce((a, b) => a + b));
      const next = counts.pop();
      await killAtEveryStep({
        prepare: () => Promise.all(counts.map((count) => save('a', count))),
        act: () => save('a', next, { urgent }),
        async check() {
          const opened = await loadArtwork('a');
          const count = opened?.content.lastSeq;
          expect([counts.at(-1), next]).toContain(count);
          const listed = await listArtworks();
          expect(listed).toHaveLength(opened ? 1 : 0);
          if (opened) {
            expect(opened.recovered).toBe(false);
            expect(JSON.stringify(opened.content.strokes)).toBe(JSON.stringify(sampleContent(count).strokes));
            expect(disk.bytesAt(await thumbnailUriOf(listed[0]))).toHaveLength(500);
          }
          await save('a', next + 1);
          expect(await strokeCountOf('a')).toBe(next + 1);
          expect(pathsIn('a').filter((path) => path.endsWith('.part'))).toEqual([]);
        },
      });
    });
    await fc.assert(property, { seed: 7, numRuns: 8, examples: [[[90], false]] });
  });

  test.each([
    ['rename', () => renameArtwork('a', 'Renamed'), [120]],
    ['delete', () => deleteArtwork('a'), [120, 0]],
  ])('at any step of a %s leaves no half of an artwork', (_, act, strokeCounts) =>
    killAtEveryStep({
      prepare: () => Promise.all([save('a', 100), save('a', 120)]),
      act,
      async check() {
        const count = await strokeCountOf('a');
        expect(strokeCounts).toContain(count);
        expect(await listedIds()).toEqual(count ? ['a'] : []);
      },
    }),
  );
});

describe.each([
  ['cut short', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['emptied', () => ''],
  ['scrambled', (bytes) => bytes.map((byte) => byte ^ 0xa5)],
  ['replaced by other JSON', () => '{"format":1}'],
])('with a file %s', (_, spoil) => {
  const damage = (paths) => paths.forEach((path) => disk.put(path, spoil(disk.files.get(path))));
  const saveFiles = () => pathsIn('a').filter((path) => path.endsWith('.save.json'));
  const chunks = () => pathsIn('a').filter((path) => path.endsWith('.json') && !saveFiles().includes(path));

  async function expectKeptThroughSaves() {
    const before = filesIn('a');
    for (const count of [11, 12, 13]) await save('a', count);
    expect(Object.fromEntries(filesIn('a'))).toMatchObject(Object.fromEntries(before));
    expect(await loadArtwork('a')).toMatchObject({ content: { lastSeq: 13 }, recovered: false });
  }

  beforeEach(() => Promise.all([save('a', 10), save('a', 20), save('b', 1)]));

  test.each([
    ['save file', saveFiles],
    ['chunk', chunks],
  ])('in the newest %s, the save before opens, says so, and the damage is kept', async (__, paths) => {
    damage(paths().slice(-1));
    expect(await loadArtwork('a')).toMatchObject({ content: sampleContent(10), recovered: true });
    await expectKeptThroughSaves();
  });

  test.each([
    ['save file', saveFiles],
    ['chunk', chunks],
  ])('in every %s, the artwork stays listed beside the others and is not overwritten', async (__, paths) => {
    damage(paths());
    await expect(loadArtwork('a')).rejects.toThrow(DamagedArtworkError);
    expect(await listedIds()).toEqual(['a', 'b']);
    await AsyncStorage.clear();
    expect(await listedIds()).toEqual(['a', 'b']);
    expect(await strokeCountOf('b')).toBe(1);
    await expectKeptThroughSaves();
  });
});

test('a chunk that vanishes while the canvas is open is written again by the next save', async () => {
  await save('a', 200);
  disk.files.delete(pathsIn('a')[0]);
  await save('a', 201);
  expect(await loadArtwork('a')).toMatchObject({ content: { lastSeq: 201 }, recovered: false });
});

test.each(['ios', 'android'])('a full disk on %s gives a message and loses nothing', async (system) => {
  await wipeDevice({ system });
  await save('a', 100);
  const before = filesIn('a');
  const bigger = () => save('a', 110, { thumbnail: new Uint8Array(20_000) });

  for (let room = 0; room < 50_000; room += 2500) {
    disk.capacity = disk.used() + room;
    await expect(bigger()).rejects.toThrow(new StorageFullError());
    expect(filesIn('a')).toEqual(before);
  }
  expect(await strokeCountOf('a')).toBe(100);

  disk.capacity = Infinity;
  await bigger();
  expect(await strokeCountOf('a')).toBe(110);
});

test('a full disk still lets the user see and delete artworks', async () => {
  await Promise.all([save('a', 1), save('b', 1)]);
  disk.capacity = 0;
  await deleteArtwork('a');
  expect(await listedIds()).toEqual(['b']);
});

test('an artwork from a newer release says to update, and is left alone', async () => {
  await save('a', 1);
  disk.put(`${folderOf('a')}/2.save.json`, '{"format":2,"whatever":[]}');
  await AsyncStorage.setItem('artwork:a', '{"format":2}');
  const before = filesIn('a');

  await expect(loadArtwork('a')).rejects.toThrow('Update the app');
  await expect(save('a', 2)).rejects.toThrow(NewerFormatError);
  await expect(renameArtwork('a', 'Mine')).rejects.toThrow(NewerFormatError);
  expect(await listArtworks()).toMatchObject([{ id: 'a', problem: 'newer' }]);
  expect(filesIn('a')).toEqual(before);
});
