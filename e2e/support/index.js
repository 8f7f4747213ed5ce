const { eventually } = require('./eventually');
const { readPicture } = require('./picture');
const { startWorld } = require('./world');

/** For Jest: one world for the file, and new people for each test. */
function setUpWorld(options) {
  const world = {};
  beforeAll(async () => void Object.assign(world, await startWorld(options)));
  afterEach(() => world.dismissPeople());
  afterAll(() => world.stop());
  return world;
}

module.exports = { setUpWorld, startWorld, eventually, readPicture };
