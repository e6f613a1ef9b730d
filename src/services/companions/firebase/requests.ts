import {
  REQUEST_SCHEMAS,
  type CallableInput,
  type CallableName,
  type CallableResponse,
} from '@contract/callables';
import { httpsCallable } from 'firebase/functions';

import { CompanionsError } from '../companions-error';
import type { Connection } from './connection';
import { toCompanionsError } from './to-companions-error';

const REQUEST_TIMEOUT_MS = 15_000;

/** Runs `request` with a timeout, which a Firestore write lacks, and rejects only with a `CompanionsError`. */
export async function runRequest<Result>(
  request: () => Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new CompanionsError('timeout')), timeoutMs);
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    throw toCompanionsError(error);
  } finally {
    clearTimeout(timer);
  }
}

/** Validates `input` before sending it, so that invalid input causes no request. */
export function callFunction<Name extends CallableName>(
  connection: Connection,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableResponse<Name>> {
  return runRequest(async () => {
    const request = REQUEST_SCHEMAS[name].parse(input);
    const callable = httpsCallable<unknown, CallableResponse<Name>>(connection.functions, name, {
      timeout: REQUEST_TIMEOUT_MS,
    });
    return (await callable(request)).data;
  });
}
