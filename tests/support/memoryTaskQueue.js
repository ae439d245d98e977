const MAX_ATTEMPT_COUNT = 10;

/** Returns a task queue that holds its tasks until `drain` is called, and ignores delays. */
export function createMemoryTaskQueue() {
  const pendingTasks = [];

  async function runAttempt(task, runTask) {
    try {
      await runTask(task);
    } catch (error) {
      if (task.attemptCount === MAX_ATTEMPT_COUNT) throw error;
      pendingTasks.push({ ...task, attemptCount: task.attemptCount + 1 });
    }
  }

  return {
    pendingTasks,

    async enqueue(name, payload, options = {}) {
      // The real queue carries JSON.
      const serializedPayload = JSON.parse(JSON.stringify(payload));
      pendingTasks.push({ name, payload: serializedPayload, options, attemptCount: 1 });
    },

    /** Runs the pending tasks concurrently, then those that they enqueue, until none is left. */
    async drain(runTask) {
      while (pendingTasks.length > 0) {
        await Promise.all(pendingTasks.splice(0).map((task) => runAttempt(task, runTask)));
      }
    },
  };
}
