import { CompanionsError, type CompanionsErrorCode } from './companions-error';

export function getErrorCode(error: unknown): CompanionsErrorCode {
  return error instanceof CompanionsError ? error.code : 'unknown';
}
