export function createReportsApi({ callAction }) {
  return {
    createReport: ({ targetType, targetId, reason }) =>
      callAction('reports.create', { targetType, targetId, reason }),
  };
}
