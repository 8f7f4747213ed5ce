// Acts at once, then at most once in each interval. `flush` does now what is still owed.
export function throttle(act, intervalMs) {
  let timer = null;
  let isOwed = false;

  function run() {
    isOwed = timer !== null;
    if (isOwed) return;
    timer = setTimeout(() => {
      timer = null;
      if (isOwed) run();
    }, intervalMs);
    act();
  }

  run.flush = () => {
    if (isOwed) act();
    isOwed = false;
  };
  return run;
}
