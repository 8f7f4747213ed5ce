// A finger that strays no farther than this many points has tapped.
export const TAP_SLOP = 10;

export const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
