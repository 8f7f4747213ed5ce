const KEBAB_CASE = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const LONGEST_SKETCH_ID = 64;

// Only the shape is checked: the catalogue ships with the app, which may be newer than the server.
function checkSketchId(value) {
  if (value.length <= LONGEST_SKETCH_ID && KEBAB_CASE.test(value)) return { value };
  return { problem: 'Choose a sketch from the library.' };
}

module.exports = { checkSketchId };
