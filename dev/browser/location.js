import { createStandInLocation } from '../standInLocation.js';

// Set `locationState.permission` or `locationState.position` in the console to try other cases.
window.locationState ??= { permission: 'undetermined' };

export const location = createStandInLocation(window.locationState);
