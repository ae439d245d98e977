import { filterSteps } from '../render/steps.js';

// Each mask is one more texture, and Metal allows a shader 16.
const MAX_LATER_MASK_COUNT = 3;
const MAX_LATER_STEP_COUNT = 8;

function findPixelStepIndex(steps, operationId) {
  return steps.findIndex(({ id, tool }) => id === operationId && tool.kind === 'pixel');
}

/** The pixel steps that run before the operation; all of them unless it is a pixel step itself. */
export function getEarlierPixelSteps(steps, operationId) {
  const index = findPixelStepIndex(steps, operationId);
  return filterSteps(index < 0 ? steps : steps.slice(0, index), 'pixel');
}

/** A mask is painted on the photo as its operation sees it, before any later distortion. */
export function omitLaterDistortions(steps, operationId) {
  const editedIndex = findPixelStepIndex(steps, operationId);
  return steps.filter(
    ({ tool }, index) => editedIndex < 0 || index <= editedIndex || !tool.distort,
  );
}

// Keeps the later steps that fit in the live step's draw. The rest return when the gesture ends.
function filterSingleDrawSteps(laterSteps, isDistortionLive) {
  // A masked distortion evaluates the steps before it twice, and a live distortion moves the guide,
  // which would render every later selection again on each tick.
  const singlePassSteps = laterSteps.filter(
    ({ tool, mask }) => !tool.prepare && !(mask && (tool.distort || isDistortionLive)),
  );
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
  const isPixelStepLive = findPixelStepIndex(steps, liveOperationId) >= 0;
  const liveId = isPixelStepLive ? liveOperationId : lastId;
  const cachedSteps = getEarlierPixelSteps(steps, liveId);
  const remainingSteps = pixelSteps.slice(cachedSteps.length);
  const isDistortionLive = steps.some(({ id, tool }) => id === liveId && tool.distort);
  return {
    cachedSteps,
    liveSteps: [
      ...remainingSteps.filter(({ id }) => id === liveId),
      ...filterSingleDrawSteps(
        remainingSteps.filter(({ id }) => id !== liveId),
        isDistortionLive,
      ),
    ],
  };
}
