const REPAIR_DELAY_SECONDS = 20;

/**
 * Call before a change whose follow-up work a repeated request could not find again. The task then
 * does that work even if this process is killed. It must be harmless if the change never commits.
 */
export function scheduleRepair({ taskQueue }, taskName, payload) {
  return taskQueue.enqueue(taskName, payload, { delaySeconds: REPAIR_DELAY_SECONDS });
}
