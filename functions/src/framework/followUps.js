const REPAIR_DELAY_SECONDS = 20;

/**
 * Call before a change whose follow-up work a user could not request again. The task then does
 * that work even if this process is killed. It must be harmless if the change never commits.
 */
export function scheduleRepair({ taskQueue }, taskName, payload) {
  return taskQueue.enqueue(taskName, payload, { delaySeconds: REPAIR_DELAY_SECONDS });
}

/** Commits `writeChange(transaction)`, then runs the task, which is also scheduled as a repair. */
export async function commitWithFollowUp(context, taskName, payload, writeChange) {
  await scheduleRepair(context, taskName, payload);
  await context.firestore.runTransaction(writeChange);
  await context.runTask(taskName, payload);
}
