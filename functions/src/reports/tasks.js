import { getDocument } from '../framework/documents.js';
import { renderMail } from '../mail/renderMail.js';
import { describeReport } from './describeReport.js';

async function mailOperator(context, { reportId }) {
  const reference = context.firestore.doc(`reports/${reportId}`);
  const report = await getDocument(reference);
  if (report.isMailed || report.status !== 'open') return;

  const mail = renderMail({
    subject: `Dapple report: ${report.targetType}, ${report.reason}`,
    heading: 'A report needs review',
    paragraphs: describeReport(report).split('\n'),
    footer: 'Act on it with "npm run moderate".',
  });
  await context.mailer.sendMail({ to: context.config.operatorEmail, ...mail });
  await reference.update({ isMailed: true });
}

export const tasks = { 'reports.mailOperator': mailOperator };
