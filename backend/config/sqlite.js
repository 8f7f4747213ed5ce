// For every connection to the SQLite file.
function setPragmas(sqlite) {
  sqlite.pragma('journal_mode = WAL');
  // In WAL mode the default lets a power cut take acknowledged strokes.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
}

module.exports = { setPragmas };
