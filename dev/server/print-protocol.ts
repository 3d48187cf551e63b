import { type } from 'arktype';

/** POST a `PrintRequest` as JSON; the response body is the PDF. */
export const PRINT_PATH = '/print';

export const printRequestSchema = type({
  html: 'string',
  page: { width: 'number > 0', height: 'number > 0', margin: 'number >= 0' },
});

export type PrintRequest = typeof printRequestSchema.infer;
