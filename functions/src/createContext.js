import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createCloudTaskQueue } from './framework/cloudTaskQueue.js';

/**
 * Returns the first argument of every action, task and route: the Firebase clients and the
 * entry's `services`, which take precedence.
 */
export function createContext(services) {
  const firebaseApp = initializeApp();
  const context = {
    auth: getAuth(firebaseApp),
    firestore: getFirestore(firebaseApp),
    taskQueue: createCloudTaskQueue(firebaseApp),
    ...services,

    /** Runs a task within the current request. If it fails, the queue completes it later. */
    async runTask(name, payload) {
      const { tasks } = await import('./taskRegistry.js');
      try {
        await tasks[name](context, payload);
      } catch (error) {
        await context.taskQueue.enqueue(name, payload);
        throw error;
      }
    },
  };
  return context;
}
