const express = require('express');
const { body } = require('express-validator');
const { nestsDeeperThan } = require('../utils/nesting');
const { Refusal } = require('../utils/refusal');

const jsonBody = (limits) => [
  express.json({ limit: limits.bodyBytes }),
  (request, _response, next) => {
    request.body ??= {};
    if (Array.isArray(request.body) || nestsDeeperThan(request.body, limits.nesting))
      throw new Refusal('invalid');
    next();
  },
];

// Checks a text field of the body with one of the protocol's rules, and leaves the cleaned value in its place.
function textField(name, rule, { isOptional = false } = {}) {
  const check = (text) =>
    typeof text === 'string' ? rule(text.toWellFormed()) : { problem: `Send ${name} as text.` };
  const chain = body(name)
    .optional(isOptional && { values: 'null' })
    .custom((text) => {
      const { problem } = check(text);
      if (problem) throw new Error(problem);
      return true;
    })
    .bail()
    .customSanitizer((text) => check(text).value);

  return async (request, _response, next) => {
    const [failure] = (await chain.run(request)).array();
    if (failure) throw new Refusal('invalid', { message: failure.msg });
    next();
  };
}

// For codes: one of the wrong shape is simply a wrong code, and counts as a try.
const asGuess = (rule) => (text) => ({ value: rule(text).value ?? '' });

module.exports = { jsonBody, textField, asGuess };
