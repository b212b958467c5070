import { constants } from 'node:zlib';
import compression from 'compression';

const chunkSize = 256 * 1024;

/** The fastest levels: a page of records still shrinks to a fifth, and higher ones would slow a first sync. */
export const compressReplies = compression({
  level: 1,
  chunkSize,
  brotli: { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});
