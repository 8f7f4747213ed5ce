const PRIVATE_TEXT = [
  [/\b[a-z][\w+.-]*:\/\/\S+/gi, '[link]'],
  [/[^\s@]+@[^\s@]+/g, '[address]'],
  [/\beyJ[\w.-]+/g, '[token]'],
  [/\b[A-Z\d]{6}\b/g, '[code]'],
  // Parsers quote the text that they choke on, which may be chat.
  [/".*"/gs, '[text]'],
];

const scrubText = (text) =>
  PRIVATE_TEXT.reduce((result, [pattern, mark]) => result.replace(pattern, mark), text);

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

// Keeps what locates a crash and drops all else, so a field that Sentry adds later cannot leak.
export function scrubReport(event) {
  const kept = Object.fromEntries(Object.entries(event).filter(([field]) => KEPT_FIELDS.includes(field)));
  const values = event.exception?.values?.map((thrown) => ({
    ...thrown,
    value: scrubText(thrown.value ?? ''),
  }));
  const { os, device } = event.contexts ?? {};
  return { ...kept, exception: { values }, contexts: { os, device: { model: device?.model } } };
}
