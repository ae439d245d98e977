import { filterSteps } from '../render/steps.js';

// Each mask is one more texture, and on a distortion it doubles the work of the steps before it.
const MAX_LATER_MASK_COUNT = 3;
const MAX_LATER_STEP_COUNT = 8;

/** The pixel steps that run before the operation; all of them unless it is a pixel step itself. */
export function getEarlierPixelSteps(steps, operationId) {
  const index = steps.findIndex(({ id, tool }) => id === operationId && tool.kind === 'pixel');
  return filterSteps(index < 0 ? steps : steps.slice(0, index), 'pixel');
}

// Keeps the later steps that fit in the live step's draw. The rest return when the gesture ends.
function filterSingleDrawSteps(laterSteps) {
  const singlePassSteps = laterSteps.filter(({ tool }) => !tool.prepare);
  const maskedSteps = singlePassSteps.filter(({ mask }) => mask).slice(0, MAX_LATER_MASK_COUNT);
  return singlePassSteps
    .filter((step) => !step.mask || maskedSteps.includes(step))
    .slice(0, MAX_LATER_STEP_COUNT);
}

/**
 * Divides the pixel steps into `cachedSteps`, which are one cached image, and `liveSteps`, which are
 * one shader over it. Outside a gesture the last step is live, as it is the likeliest to change.
 */
export function planLiveSteps(steps, liveOperationId) {
  const pixelSteps = filterSteps(steps, 'pixel');
  const lastId = steps.findLast(({ tool }) => tool.kind === 'pixel')?.id;
  const isPixelStepLive = steps.some(
    ({ id, tool }) => id === liveOperationId && tool.kind === 'pixel',
  );
  const liveId = isPixelStepLive ? liveOperationId : lastId;
  const cachedSteps = getEarlierPixelSteps(steps, liveId);
  const remainingSteps = pixelSteps.slice(cachedSteps.length);
  return {
    cachedSteps,
    liveSteps: [
      ...remainingSteps.filter(({ id }) => id === liveId),
      ...filterSingleDrawSteps(remainingSteps.filter(({ id }) => id !== liveId)),
    ],
  };
}
