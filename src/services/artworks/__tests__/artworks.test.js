import { AsyncStorage, disk, pathsIn, save, wipeDevice } from './device';
import { contentOf, sampleContent, sampleStroke } from '../../../../test-support/sampleArtworks';
import {
  deleteArtwork,
  listArtworks,
  loadArtwork,
  loadArtworkRecord,
  onArtworksChanged,
  renameArtwork,
  StaleArtworkError,
} from '..';

const titles = async () => (await listArtworks()).map((artwork) => artwork.title);
const unsentCommit = (order) => ({ type: 'stroke.commit', stroke: sampleStroke(order, { hand: 9 }), order });

beforeEach(() => wipeDevice());
afterEach(() => jest.useRealTimers());

test('an artwork opens as it was saved', async () => {
  const content = { ...sampleContent(200), undone: { [sampleStroke(3).id]: 201 }, unsent: [unsentCommit(1)] };
  const ids = { sketchId: 'daisy', sessionId: 'a', pairId: 'p' };
  const record = await save('a', 0, { kind: 'shared', content, ...ids });

  expect(record).toMatchObject({ id: 'a', title: 'Title of a', kind: 'shared', ...ids });
  expect(await loadArtwork('a')).toEqual({ ...record, content, recovered: false });
  expect(await loadArtworkRecord('a')).toEqual(record);
  expect(disk.bytesAt(record.thumbnailUri)).toHaveLength(500);
});

test.each(['never-saved', '..', '../a', '', undefined])('there is no artwork with the id %p', async (id) => {
  await save('a', 1);
  await deleteArtwork(id);
  expect(await loadArtwork(id)).toBeNull();
  expect(await loadArtworkRecord(id)).toBeNull();
  expect(await titles()).toEqual(['Title of a']);
});

test('the gallery lists the last edited first, without opening a file', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  for (const id of ['a', 'b', 'c', 'a']) {
    jest.advanceTimersByTime(1000);
    await save(id, 1);
  }
  await renameArtwork('b', 'Renamed');
  disk.reads = [];

  expect(await titles()).toEqual(['Title of a', 'Title of c', 'Renamed']);
  expect(disk.reads).toEqual([]);
});

test('the gallery is made again from the files when its catalog is lost or garbled', async () => {
  await save('a', 1);
  await save('b', 1);
  const listed = await listArtworks();
  await AsyncStorage.clear();
  await AsyncStorage.setItem('artwork:b', '{"format":1,"rec');
  expect(await listArtworks()).toEqual(listed);
});

test('a new title survives the next autosave, and a bad one is refused', async () => {
  const first = await save('a', 1);
  await renameArtwork('a', '  Our   🌻 ');
  await expect(renameArtwork('a', ' ')).rejects.toThrow('Enter a title.');
  await expect(renameArtwork('a', 'x'.repeat(61))).rejects.toThrow('at most 60');
  expect(await save('a', 2)).toMatchObject({ title: 'Our 🌻', createdAt: first.createdAt });
});

test('a thumbnail stays until a new one, which gets a new address', async () => {
  const { thumbnailUri } = await save('a', 1);
  for (const count of [2, 3, 4]) await save('a', count, { thumbnail: null });
  expect((await loadArtworkRecord('a')).thumbnailUri).toBe(thumbnailUri);
  expect(disk.bytesAt(thumbnailUri)).toBeDefined();
  expect((await save('a', 5)).thumbnailUri).not.toBe(thumbnailUri);
});

test('deleting leaves nothing behind, and listeners hear of each change', async () => {
  const listener = jest.fn();
  const stop = onArtworksChanged(listener);
  await save('a', 200);
  await renameArtwork('a', 'Soon gone');
  await deleteArtwork('a');
  stop();

  expect(listener).toHaveBeenCalledTimes(3);
  expect(pathsIn('a')).toEqual([]);
  expect(await AsyncStorage.multiGet(['artwork:a'])).toEqual([['artwork:a', null]]);
  await expect(renameArtwork('a', 'Back')).rejects.toThrow('has been deleted');
});

describe('autosave', () => {
  test('of 5,000 strokes writes only what is new, and reads no stroke', async () => {
    await save('a', 4990);
    const whole = disk.bytesWritten;
    Object.assign(disk, { bytesWritten: 0, reads: [] });
    await save('a', 5000);

    expect(disk.bytesWritten).toBeLessThan(whole / 30);
    expect(disk.reads.filter((path) => !path.endsWith('.save.json'))).toEqual([]);
    expect((await loadArtwork('a')).content.strokes).toHaveLength(5000);
  });

  test('writes a long offline queue only once, and follows it as it drains', async () => {
    const unsent = Array.from({ length: 1000 }, (_, index) => unsentCommit(index + 1));
    const saveQueue = (queue) => save('a', 0, { kind: 'shared', content: contentOf([], { unsent: queue }) });
    await saveQueue(unsent.slice(0, 990));
    const whole = disk.bytesWritten;
    await saveQueue(unsent);
    expect(disk.bytesWritten - whole).toBeLessThan(whole / 8);

    for (const queue of [unsent.toSpliced(40, 1), unsent.slice(500), []]) {
      await saveQueue(queue);
      expect((await loadArtwork('a')).content.unsent).toEqual(queue);
    }
  });

  test('does not pile up files', async () => {
    for (let count = 1; count <= 30; count++) await save('a', count);
    expect(pathsIn('a')).toHaveLength(6);
  });

  test('keeps the order of saves that overlap', async () => {
    const [, , , opened] = await Promise.all([
      save('a', 300),
      save('a', 301),
      save('a', 302),
      loadArtwork('a'),
    ]);
    expect(opened.content.lastSeq).toBe(302);
  });

  test('on backgrounding is done before the app can be suspended', async () => {
    await save('a', 1);
    const suspended = new Promise((resolve) => setImmediate(resolve, 'suspended'));
    const saved = save('a', 200, { urgent: true }).then(() => 'saved');
    expect(await Promise.race([saved, suspended])).toBe('saved');
  });
});

describe('a stale copy', () => {
  test.each(['solo', 'shared'])('of a %s artwork never overwrites a newer one', async (kind) => {
    await save('a', 5, { kind });
    await expect(save('a', 4, { kind })).rejects.toThrow(StaleArtworkError);
    expect((await loadArtwork('a')).content).toEqual(sampleContent(5));
  });

  test('is refused even after more was drawn on it than on the newer one', async () => {
    await save('a', 5);
    const others = [4, 5, 6, 7].map((seq) => sampleStroke(seq, { hand: 1 }));
    const content = contentOf([...sampleContent(3).strokes, ...others]);
    await expect(save('a', 0, { content })).rejects.toThrow(StaleArtworkError);
  });

  test('is not mistaken for a history that the server rewound', async () => {
    await save('a', 300, { kind: 'shared' });
    const content = sampleContent(200, { hand: 1 });
    await save('a', 0, { kind: 'shared', content, rewound: true });
    expect((await loadArtwork('a')).content).toEqual(content);
  });
});
