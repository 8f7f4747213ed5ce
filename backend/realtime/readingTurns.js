const EVENTS_PER_TURN = 100;

// History is read a little in each turn of the event loop, for all sockets together, so that however many
// people join full canvases, those who draw do not wait behind them.
// Gives a function that resolves when so many events may be read.
function createReadingTurns() {
  const waiting = [];

  function takeTurn() {
    for (let granted = 0; waiting.length > 0 && granted < EVENTS_PER_TURN;) {
      const { eventCount, resolve } = waiting.shift();
      granted += eventCount;
      resolve();
    }
    if (waiting.length > 0) setImmediate(takeTurn);
  }

  return (eventCount) =>
    new Promise((resolve) => {
      if (waiting.push({ eventCount, resolve }) === 1) setImmediate(takeTurn);
    });
}

module.exports = { createReadingTurns };
