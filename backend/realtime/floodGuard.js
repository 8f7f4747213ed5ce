function createAllowance({ burst, perSecond }) {
  let left = burst;
  let spentAt = Date.now();
  return (cost) => {
    const now = Date.now();
    left = Math.min(burst, left + (Math.max(0, now - spentAt) * perSecond) / 1000) - cost;
    spentAt = now;
    return left >= 0;
  };
}

// Gives a function that says whether a socket may still send this request. A large frame counts as several.
function createFloodGuard(limits) {
  const spendFrames = createAllowance(limits.frames);
  const spendChanges = createAllowance(limits.changes);
  return ({ kind, size }) =>
    (kind === 'change' ? spendChanges : spendFrames)(1 + Math.floor(size / limits.bytesPerCountedFrame));
}

module.exports = { createFloodGuard };
