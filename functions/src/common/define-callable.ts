import { HttpsError, onCall, type HttpsFunction } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import {
  REQUEST_SCHEMAS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '../../../contract/callables';
import { createError } from './errors';

/** Defines a callable that needs no account. `handle` receives the parsed request. */
export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handle: (request: CallableRequest<Name>, userId: string | undefined) => Promise<CallableResponse<Name>>,
): HttpsFunction {
  return onCall(async ({ data, auth }) => {
    const parsed = REQUEST_SCHEMAS[name].safeParse(data);
    if (!parsed.success) {
      throw createError('invalidInput', `Invalid ${name} request: ${z.prettifyError(parsed.error)}`);
    }
    try {
      return await handle(parsed.data as CallableRequest<Name>, auth?.uid);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      // The client SDK reports an error without details exactly as it reports a network failure.
      logger.error(`${name} failed`, error);
      throw createError('unknown', `${name} failed unexpectedly`);
    }
  });
}

/** Defines a callable that refuses a signed-out caller. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handle: (userId: string, request: CallableRequest<Name>) => Promise<CallableResponse<Name>>,
): HttpsFunction {
  return definePublicCallable(name, (request, userId) => {
    if (userId === undefined) throw createError('notSignedIn', `${name} requires a signed-in user`);
    return handle(userId, request);
  });
}
