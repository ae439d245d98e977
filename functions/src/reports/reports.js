import { FieldValue } from 'firebase-admin/firestore';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { MAX_REPORTS_PER_HOUR } from '../../shared/limits.js';
import { hideItem } from '../access/accessGrants.js';
import { blockUser } from '../friendships/blocks.js';
import { forEachPage, getDocuments } from '../framework/documents.js';
import { consumeRateLimit, HOUR_MS } from '../framework/rateLimiter.js';
import { getReportTarget } from './reportTargets.js';

const REPORT_RATE_LIMIT = {
  name: 'reports',
  maxCount: MAX_REPORTS_PER_HOUR,
  windowMs: HOUR_MS,
  errorCode: ErrorCode.REPORT_RATE_LIMIT,
};

export function queryOpenReports({ firestore }) {
  return firestore.collection('reports').where('status', '==', 'open');
}

export function updateReports(query, fields) {
  return forEachPage(query, (snapshots) =>
    Promise.all(snapshots.map((snapshot) => snapshot.ref.update(fields))),
  );
}

/** Returns the report's id. A repeat finds the reporter's open report instead of adding one. */
async function storeReport(context, report) {
  const [openReport] = await getDocuments(
    queryOpenReports(context)
      .where('reporterId', '==', report.reporterId)
      .where('targetId', '==', report.targetId),
  );
  if (openReport) return openReport.id;

  const reference = await context.firestore.collection('reports').add({
    ...report,
    status: 'open',
    isMailed: false,
    createdAt: FieldValue.serverTimestamp(),
  });
  return reference.id;
}

/** Hides the target from the reporter. A person is hidden by a block, which can be undone. */
export async function createReport(context, reporterId, { targetType, targetId, reason }) {
  const target = await getReportTarget(context, reporterId, { targetType, targetId });
  if (target.targetOwnerId === reporterId) {
    throw new CodedError(ErrorCode.INVALID_ARGUMENT, `targetId ${targetId} belongs to the caller`);
  }
  await consumeRateLimit(context, REPORT_RATE_LIMIT, reporterId);

  const reportId = await storeReport(context, {
    reporterId,
    targetType,
    targetId,
    reason,
    ...target,
  });
  if (targetType === 'user') await blockUser(context, reporterId, targetId);
  else await hideItem(context, reporterId, targetId);
  await context.taskQueue.enqueue('reports.mailOperator', { reportId });
}

export async function anonymizeReports({ firestore }, userId) {
  const reports = firestore.collection('reports');
  await updateReports(reports.where('reporterId', '==', userId), { reporterId: null });
  await updateReports(reports.where('targetOwnerId', '==', userId), {
    targetOwnerId: null,
    targetId: null,
    excerpt: null,
    status: 'accountDeleted',
  });
}
