import { hash, randomBytes, randomInt } from 'node:crypto';

export const digest = (text) => hash('sha256', text, 'base64url');

/** An id for something that is told apart by its content. Its time leads, so that new ones sit together on disk. */
export const contentId = (sentAt = 0, ...content) =>
  sentAt.toString(36) + digest(JSON.stringify(content)).slice(0, 16);

export const newToken = () => randomBytes(32).toString('base64url');

export const randomText = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
