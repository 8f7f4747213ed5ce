const { eventually } = require('./eventually');

/** A line across the page, which `expectRows` finds by its `y`. */
const row = (y) => [
  [300, y],
  [1700, y],
];

const expectPicture = (person, check) => eventually(async () => check(await person.picture()));
const expectRows = (person, rows, inked) =>
  expectPicture(person, (picture) => expect(rows.map((y) => picture.isInkedAt(1000, y))).toEqual(inked));
const expectSamePicture = (one, other) =>
  eventually(async () =>
    expect((await one.picture()).differenceFrom(await other.picture())).toBeLessThan(0.0005),
  );

module.exports = { row, expectPicture, expectRows, expectSamePicture };
