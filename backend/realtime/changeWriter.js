// Keeps one transaction short, and well under MySQL's packet size.
const GROUP_CHANGES = 500;
const GROUP_BYTES = 4 * 1024 * 1024;

// Stores the changes of many sockets in one transaction, because waiting for the disk is most of the cost.
// `gatherMs()` says how long a change may wait for company.
function createChangeWriter({ store, strokeLimit, gatherMs }) {
  const waiting = [];
  let isActive = false;

  function takeGroup() {
    const group = [];
    let [count, bytes] = [0, 0];
    while (waiting.length > 0 && count < GROUP_CHANGES && bytes < GROUP_BYTES) {
      const run = waiting.shift();
      group.push(run);
      count += run.changes.length;
      for (const { drawn } of run.changes) bytes += drawn?.length ?? 0;
    }
    return group;
  }

  async function writeGroup() {
    const group = takeGroup();
    const changes = group.flatMap((run) => run.changes);
    try {
      const outcomes = await store.append(changes, strokeLimit);
      for (const run of group) run.resolve(outcomes.splice(0, run.changes.length));
    } catch (error) {
      for (const run of group) run.reject(error);
    }
    isActive = waiting.length > 0;
    if (isActive) setImmediate(writeGroup);
  }

  // Gives one outcome for each change, once all of them are on disk.
  return (changes) =>
    new Promise((resolve, reject) => {
      waiting.push({ changes, resolve, reject });
      if (isActive) return;
      isActive = true;
      const delay = gatherMs();
      if (delay > 0) setTimeout(writeGroup, delay);
      else setImmediate(writeGroup);
    });
}

module.exports = { createChangeWriter };
