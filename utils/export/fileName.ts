import sanitiseFileName from 'sanitize-filename';

import type { Measurement } from '@/types/measurement';

/** These can make a file name display with another extension. */
const DIRECTION_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g;
/** These are reserved or illegal in the file's URI. */
const URI_SYNTAX_PATTERN = /[%#[\]{}^`]/g;

export function createFileName({ name, defaultName }: Measurement, extension: string): string {
  const stem = sanitiseFileName(name, { replacement: ' ' })
    .replace(DIRECTION_CONTROL_PATTERN, '')
    .replace(URI_SYNTAX_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .=+@-]+/, '');
  return `${sanitiseFileName(stem) || defaultName}.${extension}`;
}
