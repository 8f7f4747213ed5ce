class Allowance {
  #rule;
  #left;
  #spentAt = Date.now();

  constructor(rule) {
    this.#rule = rule;
    this.#left = rule.burst;
  }

  spend(cost) {
    const { burst, perSecond } = this.#rule;
    const now = Date.now();
    this.#left = Math.min(burst, this.#left + (Math.max(0, now - this.#spentAt) * perSecond) / 1000) - cost;
    this.#spentAt = now;
    return this.#left >= 0;
  }
}

// Says whether a socket may still send a request. A large frame counts as several.
class FloodGuard {
  #frames;
  #changes;
  #bytesPerFrame;

  constructor(limits) {
    this.#frames = new Allowance(limits.frames);
    this.#changes = new Allowance(limits.changes);
    this.#bytesPerFrame = limits.bytesPerCountedFrame;
  }

  allows({ kind, size }) {
    const allowance = kind === 'change' ? this.#changes : this.#frames;
    return allowance.spend(1 + Math.floor(size / this.#bytesPerFrame));
  }
}

module.exports = { FloodGuard };
