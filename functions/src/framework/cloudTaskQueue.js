/** Returns a queue whose tasks Cloud Tasks delivers to the `tasks` function. */
export function createCloudTaskQueue(firebaseApp) {
  return {
    async enqueue(name, payload, { delaySeconds } = {}) {
      const { getFunctions } = await import('firebase-admin/functions');
      await getFunctions(firebaseApp)
        .taskQueue('tasks')
        .enqueue({ name, payload }, { scheduleDelaySeconds: delaySeconds });
    },
  };
}
