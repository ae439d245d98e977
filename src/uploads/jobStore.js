import { createRecordStore } from '../utilities/recordStore.js';
import { isPendingJob, isValidJob, JobState, migrateVersion1Job } from './uploadJob.js';

/**
 * Holds the jobs in memory and on disk, with their photos. `updateJob` and `removeJob` change the
 * memory at once, and resolve when the disk has the change too.
 */
export function createJobStore({ keyValueStore, fileStore }) {
  const records = createRecordStore(keyValueStore, {
    name: 'uploads',
    version: 2,
    migrations: { 1: migrateVersion1Job },
    isValid: isValidJob,
  });
  const jobsById = new Map();
  const listeners = new Set();

  const getJobs = () => [...jobsById.values()];
  const notifyListeners = () => listeners.forEach((listener) => listener(getJobs()));

  function setJob(job) {
    jobsById.set(job.id, job);
    notifyListeners();
  }

  return {
    /** Returns every user's jobs, oldest first. */
    getJobs,
    getJob: (id) => jobsById.get(id),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async loadJobs() {
      const storedJobs = await records.loadAll();
      for (const job of storedJobs.sort((first, second) => first.createdAt - second.createdAt)) {
        const wasInterrupted = job.state === JobState.UPLOADING;
        jobsById.set(job.id, wasInterrupted ? { ...job, state: JobState.QUEUED } : job);
        // The app may have exited between storing the final state and removing the photo.
        if (!isPendingJob(job)) await fileStore.remove(job.localUri);
      }
      notifyListeners();
    },

    async addJob(job, sourcePath) {
      try {
        await fileStore.copyFile(fileStore.getUri(sourcePath), job.localUri);
        await records.save(job.id, job);
      } catch (error) {
        await fileStore.remove(job.localUri);
        throw error;
      }
      setJob(job);
    },

    async updateJob(id, changes) {
      const job = { ...jobsById.get(id), ...changes };
      setJob(job);
      await records.save(id, job);
      // The photo is removed only when the stored job no longer needs it.
      if (!isPendingJob(job)) await fileStore.remove(job.localUri);
    },

    /** Progress is not stored: an interrupted upload starts again from 0. */
    setProgress: (id, progress) => setJob({ ...jobsById.get(id), progress }),

    async removeJob({ id, localUri }) {
      jobsById.delete(id);
      notifyListeners();
      await fileStore.remove(localUri);
      await records.remove(id);
    },
  };
}
