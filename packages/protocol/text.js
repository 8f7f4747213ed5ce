const { LIMITS } = require('./limits');

// Code points, because Hermes has no Intl.Segmenter and app and server must count alike.
const countCharacters = (text) => [...text].length;

// Spaces, controls and zero-width marks alone show as nothing.
const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;

function checkLength(value, noun, most) {
  if (!VISIBLE.test(value)) return { problem: `Enter a ${noun}.` };
  if (countCharacters(value) > most) return { problem: `A ${noun} can have at most ${most} characters.` };
  return { value };
}

const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

// Each check takes a string as typed and gives { value } cleaned, or { problem } to show.
const checkDisplayName = (text) => checkLength(oneLine(text), 'name', LIMITS.displayNameLength);
const checkTitle = (text) => checkLength(oneLine(text), 'title', LIMITS.titleLength);
const checkChatText = (text) => checkLength(text.trim(), 'message', LIMITS.chatLength);

const EMAIL = /^[^\s\p{C}@,;:<>()[\]"\\]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const LONGEST_EMAIL = 254;

function checkEmail(text) {
  const value = text.trim().toLowerCase();
  if (value.length <= LONGEST_EMAIL && EMAIL.test(value)) return { value };
  return { problem: 'Enter an e-mail address such as you@example.com.' };
}

function checkSignInCode(text) {
  const value = text.normalize('NFKC').replace(/[\s-]/g, '');
  if (value.length === LIMITS.signInCodeLength && /^\d+$/.test(value)) return { value };
  return { problem: `Enter the ${LIMITS.signInCodeLength} digits from the e-mail.` };
}

module.exports = {
  countCharacters,
  checkDisplayName,
  checkTitle,
  checkChatText,
  checkEmail,
  checkSignInCode,
};
