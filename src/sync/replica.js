import { changesLostBy, lostPartnerStrokes } from './recovery';
import { createStrokeLog, isCommit, strokeIdOf, withUnsentApplied } from './strokeLog';

// This device's copy of a session: the stroke log, with the queue on disk kept in step with it.
// `keepCopy(content, id)` stores a solo copy of a picture that the session cannot hold.
export function createReplica({ content, queue, newId, keepCopy, onStorageError }) {
  let log = createStrokeLog(content);
  let lastOrder = content.unsent.at(-1)?.order ?? 0;
  const refused = [];
  const refusedCopyId = newId();
  let refusedKept = 0;
  // Pictures from before a restored backup that still wait for their copies.
  const outlived = [];
  let keeping = Promise.resolve();

  const store = (change) => queue.add(change).catch(onStorageError);

  function drop(matches) {
    const dropped = log.takeUnsent(matches);
    if (dropped.length > 0) queue.remove(dropped).catch(onStorageError);
  }

  // The server takes changes in order, so it has also taken each undo and redo before this commit.
  // Sent again, they would come after it and bring a cleared redo stack back.
  function dropThrough(commit) {
    drop((change) => change === commit || (!isCommit(change) && change.order < commit.order));
  }

  const confirmedCommits = () =>
    log.unsent().filter((change) => isCommit(change) && log.has(change.stroke.id));
  confirmedCommits().forEach(dropThrough);

  async function keepRefused() {
    const count = refused.length;
    if (count === refusedKept) return;
    await keepCopy(withUnsentApplied({ ...log.snapshot(), unsent: [...refused] }), refusedCopyId);
    await queue.remove(refused.slice(refusedKept, count));
    refusedKept = count;
  }

  async function keepOutlived() {
    while (outlived.length > 0) {
      await keepCopy(outlived[0], newId());
      outlived.shift();
    }
  }

  // A copy that cannot be stored now is tried again with the next one, and on closing.
  function keepCopies() {
    keeping = keeping.then(keepRefused).then(keepOutlived).catch(onStorageError);
    return keeping;
  }

  return {
    log: () => log,
    settled: () => keepCopies().then(queue.settled),

    submit(change) {
      lastOrder = Math.max(lastOrder + 1, Date.now());
      const ordered = { ...change, order: lastOrder };
      log.addUnsent(ordered);
      store(ordered);
    },

    confirm(event) {
      log.confirm(event, event.seq);
      if (!isCommit(event)) return;
      const own = log.unsent().find((change) => isCommit(change) && change.stroke.id === event.stroke.id);
      if (own) dropThrough(own);
    },

    accept(change, seq) {
      log.confirm(change, seq);
      drop((unsent) => unsent === change);
    },

    // A refused stroke leaves the shared picture now, and the queue once a solo copy holds it.
    refuse(change) {
      if (!isCommit(change)) return drop((unsent) => unsent === change);
      refused.push(...log.takeUnsent((unsent) => strokeIdOf(unsent) === change.stroke.id));
      keepCopies();
    },

    // Takes over the history of a server that was restored from a backup.
    rebase(server) {
      const device = log.snapshot();
      const lost = changesLostBy(server, device);
      log = createStrokeLog({ ...server, unsent: [...lost, ...device.unsent] });
      lost.forEach(store);
      const alreadyThere = confirmedCommits();
      drop((change) => alreadyThere.includes(change));
      if (lostPartnerStrokes(server, device)) {
        outlived.push(withUnsentApplied(device));
        keepCopies();
      }
    },
  };
}
