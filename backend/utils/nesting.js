// Stops at the limit, so a deep value cannot overflow the stack.
function nestsDeeperThan(value, levels) {
  if (value === null || typeof value !== 'object') return false;
  if (levels === 0) return true;
  const children = Array.isArray(value) ? value : Object.values(value);
  return children.some((child) => nestsDeeperThan(child, levels - 1));
}

module.exports = { nestsDeeperThan };
