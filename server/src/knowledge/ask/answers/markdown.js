/** Keeps typed text from being read as Markdown, HTML or an entity. */
export const escaped = (text) =>
  String(text)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\\`*_[\]<>#|~&!]|^[-+=]/g, '\\$&')
    .replace(/^(\d+)([.)])(?= |$)/, '$1\\$2');

export const bold = (text) => `**${text}**`;
export const bullets = (items) => items.map((item) => `- ${item}`).join('\n');
export const numbered = (items) => items.map((item, at) => `${at + 1}. ${item}`).join('\n');
export const sentences = (...items) => items.filter(Boolean).join(' ');
export const paragraphs = (...items) => items.flat(Infinity).filter(Boolean).join('\n\n');
