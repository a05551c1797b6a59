import { createOutlineCsv } from './csv';
import { createOutlineDxf } from './dxf';

export const OUTLINE_FILE_WRITERS = { dxf: createOutlineDxf, csv: createOutlineCsv };

export type FileFormat = keyof typeof OUTLINE_FILE_WRITERS;
