import { compileTemplate } from '../links/templates.js';

const renderTemplate = compileTemplate(new URL('mail.hbs', import.meta.url));

function splitLines(text) {
  return text.split(/\r\n|[\r\n]/);
}

/** Returns the `subject`, `text` and `html` of a message. Every argument is plain text. */
export function renderMail({
  subject,
  heading,
  note,
  imageUrl,
  title,
  paragraphs = [],
  action,
  footer,
}) {
  const singleLineSubject = subject.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const textBlocks = [
    heading,
    note,
    title,
    ...paragraphs,
    action && `${action.label}:\n${action.url}`,
    footer,
  ];
  const html = renderTemplate({
    subject: singleLineSubject,
    heading,
    noteLines: note && splitLines(note),
    imageUrl,
    title,
    paragraphLines: paragraphs.map(splitLines),
    action,
    footer,
  });
  return {
    subject: singleLineSubject,
    text: textBlocks.filter(Boolean).join('\n\n'),
    html: `<!doctype html>\n${html}`,
  };
}
