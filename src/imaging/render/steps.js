// A step is an operation that is ready to render: `{ id, toolName, tool, params, mask,
// isMaskInverted }`, with the tool and the mask looked up and the default params filled in.
import { resolveOperations } from '../edit.js';
import { getDefaultParams, getTool } from '../tools/registry.js';

// Every combination of tools in a pass is a GPU program of its own, so passes stay short.
const MAX_STEPS_PER_PASS = 4;

export function resolveSteps(edit) {
  return resolveOperations(edit).map(({ id, tool, params, maskId, isMaskInverted = false }) => ({
    id,
    toolName: tool,
    tool: getTool(tool),
    params: { ...getDefaultParams(tool), ...params },
    mask: (maskId && edit.masks.find((mask) => mask.id === maskId)) || null,
    isMaskInverted,
  }));
}

/** Returns the steps of one `kind` of tool, without those whose strength changes nothing. */
export function filterSteps(steps, kind) {
  return steps.filter(
    ({ tool, params }) => tool.kind === kind && params.strength !== (tool.neutralStrength ?? 0),
  );
}

// A step that only distorts is returned as it is, so that equal images have equal cache keys.
function toDistortionStep(step) {
  const { toolName, tool } = step;
  return tool.apply === tool.distort
    ? step
    : { ...step, toolName: `${toolName}.distort`, tool: { ...tool, apply: tool.distort } };
}

/**
 * Returns the steps that produce the guide: the source colors, moved by the distortions alone.
 * Color masks read the guide, so that a color effect does not change a later selection.
 */
export function toGuideSteps(pixelSteps) {
  return pixelSteps.filter(({ tool }) => tool.distort).map(toDistortionStep);
}

/**
 * Groups pixel steps into passes, each drawn by one shader. A pointwise step joins the previous
 * pass, unless it has a mask, which may need the guide that results from that pass.
 */
export function groupIntoPasses(pixelSteps) {
  const passes = [];
  for (const step of pixelSteps) {
    const pass = passes.at(-1);
    if (pass && pass.length < MAX_STEPS_PER_PASS && step.tool.isPointwise && !step.mask) {
      pass.push(step);
    } else {
      passes.push([step]);
    }
  }
  return passes;
}
