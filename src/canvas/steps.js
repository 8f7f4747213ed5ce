// Long work is written as a generator that yields wherever it can be paused.

export function finish(steps) {
  let step;
  do step = steps.next();
  while (!step.done);
  return step.value;
}

const SLICE_MS = 25;

/** Runs `steps` to their result, letting the screen respond between slices. */
export async function finishInSlices(steps, signal) {
  for (;;) {
    if (signal?.aborted) steps.throw(signal.reason ?? new Error('The picture is no longer needed.'));
    const deadline = performance.now() + SLICE_MS;
    do {
      const { done, value } = steps.next();
      if (done) return value;
    } while (performance.now() < deadline);
    await new Promise((resolve) => setTimeout(resolve));
  }
}

/**
 * Work that comes up again and again. `plan` gives the steps that are due, or nothing.
 * Steps once begun run to their end before the next are planned, unless they are dropped.
 */
export function createChore(plan) {
  let steps = null;
  return {
    /** Takes one step; false if there was nothing to do. */
    step() {
      steps ??= plan() || null;
      if (!steps) return false;
      if (steps.next().done) steps = null;
      return true;
    },
    drop() {
      steps?.return();
      steps = null;
    },
  };
}
