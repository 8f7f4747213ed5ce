export { createAreaFinder } from './areaFinder';
export { clipToRegion, paintFill } from './paintRegion';
export { regionBounds } from './region';
export { withoutReplacedFills } from './replacedFills';
