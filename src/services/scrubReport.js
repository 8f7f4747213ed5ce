const CODE = /\b[A-Z\d]{6}\b/g;

const PRIVATE_TEXT = [
  [/\b[a-z][\w+.-]*:\/\/\S+/gi, '[link]'],
  [/[^\s@]+@[^\s@]+/g, '[address]'],
  [/\beyJ[\w.-]+/g, '[token]'],
  [CODE, '[code]'],
  // Parsers quote the text that they choke on, which may be chat.
  [/".*"/gs, '[text]'],
];

const KEPT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];

const scrubText = (text) =>
  PRIVATE_TEXT.reduce((result, [pattern, mark]) => result.replace(pattern, mark), text);

// In a browser, an error with no stack is given the page's address as its file.
const scrubFrame = (frame) => ({ ...frame, filename: frame.filename?.replace(CODE, '[code]') });

const scrubThrown = ({ value = '', stacktrace, ...thrown }) => ({
  ...thrown,
  value: scrubText(value),
  stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
});

// Keeps what locates a crash and drops all else, so a field that Sentry adds later cannot leak.
export function scrubReport(event) {
  const { os, device } = event.contexts ?? {};
  return {
    ...Object.fromEntries(KEPT_FIELDS.map((field) => [field, event[field]])),
    exception: { values: event.exception?.values?.map(scrubThrown) },
    contexts: { os, device: { model: device?.model } },
  };
}
