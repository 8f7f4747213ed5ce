// expo-sharing: it takes only a readable local file, and resolves when the sheet closes, whatever was chosen.
const { disk } = require('./fileSystem');

/** What a test sees of the share sheet. */
const shareSheet = {
  shared: [],
  reset() {
    this.shared = [];
  },
};

async function shareAsync(uri, options = {}) {
  const bytes = uri.startsWith('file://') && disk.bytesAt(uri);
  if (!bytes) throw new Error(`Not a readable local file: ${uri}`);
  shareSheet.shared.push({ uri, bytes, ...options });
}

module.exports = { shareAsync, shareSheet };
