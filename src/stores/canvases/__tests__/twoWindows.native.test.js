import { CLOSE_CODES } from '@shared-drawing/protocol';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createMemoryServer } from '../../../../backend/testing/memoryServer';
import { storage } from '../../../../test-support/fakes/asyncStorage';
import { disk } from '../../../../test-support/fakes/fileSystem';
import { listArtworks, loadArtwork } from '../../../services/artworks';
import { openSessionSocket } from '../../../services/sessionSocket';
import { drawLine } from '../../../sync/__tests__/simulatedDevice';
import { pictureOf } from '../../../sync/strokeLog';
import { openSharedCanvas } from '../sharedCanvas';
import { openSoloCanvas, recoverSoloDrawings } from '../soloCanvas';

jest.mock('../../../services/sessionSocket', () => ({ openSessionSocket: jest.fn() }));

const ANN = { token: 'token', user: { id: 'ann' } };
const PATIENCE = { timeout: 20_000 };

const pictureIn = async (id) => pictureOf((await loadArtwork(id)).content).map((stroke) => stroke.id);

beforeEach(() => {
  disk.reset({ system: Platform.OS });
  storage.entries.clear();
});

test('a window that slept through an unpairing keeps what the other window drew meanwhile', async () => {
  const server = createMemoryServer();
  const session = { id: server.createSession(['ann', 'ben']), pairId: 'pair', sketchId: null };
  let sleepingSocket;
  openSessionSocket
    .mockImplementationOnce((handlers) => {
      sleepingSocket = handlers;
      return { send() {}, close() {} };
    })
    .mockImplementationOnce(({ onOpen, onText, onClose }) => {
      setTimeout(onOpen);
      return server.connect({ sessionId: session.id, userId: 'ann', onFrame: onText, onClose });
    });

  const sleeping = await openSharedCanvas(ANN, session);
  const awake = await openSharedCanvas(ANN, session);
  const sent = drawLine(awake.drawing);
  await waitFor(() => expect(awake.drawing.store.getState().content.lastSeq).toBe(1), PATIENCE);
  await awake.close();
  const unsent = drawLine(sleeping.drawing);

  sleepingSocket.onClose(CLOSE_CODES.noSession);
  await sleeping.close();
  expect(await pictureIn(sleeping.ending.getState().soloCopyId)).toEqual([sent, unsent]);
  expect(await listArtworks()).toMatchObject([{ kind: 'solo' }]);
});

test('when two windows part ways on a solo drawing, a crash leaves each its own strokes', async () => {
  let firstId, secondId;
  const first = await openSoloCanvas({ onKept: (id) => (firstId = id) });
  const common = drawLine(first.drawing);
  await first.autosave.save();
  const second = await openSoloCanvas({ artworkId: firstId, onKept: (id) => (secondId = id) });
  const onlyFirst = drawLine(first.drawing);
  await first.autosave.save();

  const onlySecond = [drawLine(second.drawing)];
  const saves = [second.autosave.save(), second.autosave.save()];
  onlySecond.push(drawLine(second.drawing));
  await Promise.all(saves);
  onlySecond.push(drawLine(second.drawing));
  [first, second].forEach(({ autosave }) => autosave.stop());
  await waitFor(() => expect([...storage.entries.keys()].join()).toContain(onlySecond[2]), PATIENCE);

  await recoverSoloDrawings();
  expect(await pictureIn(firstId)).toEqual([common, onlyFirst]);
  expect(await pictureIn(secondId)).toEqual([common, ...onlySecond]);
  expect(await listArtworks()).toHaveLength(2);
});
