import type {FastifyInstance} from 'fastify';
import {MAX_BACKUP_BODY_BYTES} from '@/contract/limits';
import {ApiError} from './errors/ApiError';

// Each valid row has more than 16 bytes for each JSON value, so a valid snapshot reaches the byte limit first.
const MAX_JSON_VALUE_COUNT = MAX_BACKUP_BODY_BYTES / 16;

/** An upper bound: each nested value follows a comma or an opening bracket. */
function countJsonValues(json: string): number {
  let valueCount = 1;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '\\') {
      index += 1;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (!isInString && (character === ',' || character === '[' || character === '{')) {
      valueCount += 1;
    }
  }
  return valueCount;
}

/** The byte limit does not bound the cost of JSON.parse: 40 MiB of `[[[…` or `{},{},…` takes gigabytes of memory. */
export function addJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, body, done) => {
    if (countJsonValues(body) > MAX_JSON_VALUE_COUNT) {
      return done(new ApiError('payloadTooLarge', `body must have at most ${MAX_JSON_VALUE_COUNT} JSON values`));
    }
    return parseJson(request, body, done);
  });
}
