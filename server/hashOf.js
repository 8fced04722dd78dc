import { hash } from 'node:crypto';

export const hashOf = (text) => hash('sha256', text, 'base64url');
