import { scrubReport } from '../scrubReport';

const crash = (value, filename = 'app:///main.jsbundle') => ({
  release: 'shared-drawing@1.0.0',
  exception: { values: [{ type: 'TypeError', value, stacktrace: { frames: [{ filename, lineno: 7 }] } }] },
});

test('a crash report keeps what is needed to find the fault', () => {
  const event = crash("Cannot read property 'points' of undefined");
  expect(scrubReport(event)).toMatchObject(event);
});

test.each([
  ['an e-mail address', 'No account for ann@example.com', 'No account for [address]'],
  ['a sign-in code', 'Bad code 493817', 'Bad code [code]'],
  ['an invitation code', 'Cannot open /join/K7MQ4X', 'Cannot open /join/[code]'],
  ['a link', 'Cannot open shareddrawing://join/k7mq4x', 'Cannot open [link]'],
  ['a token', 'Bearer eyJhbGciOi.eyJzdWIi.c2ln-_', 'Bearer [token]'],
  [
    'quoted chat',
    'Bad token, "{"text":"love\nyou"" is not valid JSON',
    'Bad token, [text] is not valid JSON',
  ],
])("%s in an error's message is taken out", (_kind, message, sent) => {
  expect(scrubReport(crash(message)).exception.values[0].value).toBe(sent);
});

test('nothing about the person or what they did goes along', () => {
  const report = scrubReport({
    ...crash('Oops', 'app:///K7MQ4X'),
    user: { email: 'ann@example.com' },
    request: { url: 'https://draw.example.com/join/K7MQ4X' },
    breadcrumbs: [{ message: 'love you' }],
    extra: { __serialized__: { text: 'love you' } },
    contexts: { device: { name: "Ann's phone", model: 'Pixel 9' } },
  });
  expect(JSON.stringify(report)).not.toMatch(/ann|K7MQ4X|love/i);
  expect(report.contexts.device.model).toBe('Pixel 9');
});
