import { z } from 'zod';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { findActiveAccount, getActiveAccount } from './authentication.js';

const requestSchema = z.object({ action: z.string().max(100), input: z.unknown().optional() });

function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new CodedError(ErrorCode.INVALID_ARGUMENT, `${path.join('.') || 'input'}: ${message}`);
}

/**
 * Authenticates and validates a callable `request`, then runs the action that it names.
 * An action is `{ schema, run(context, callerId, input, account) }`, with the optional flags
 * `allowsSignedOut`, `allowsMissingProfile` and `allowsDeletingAccount`.
 */
export async function dispatchAction(context, actions, request) {
  const { action: actionName, input } = parseInput(requestSchema, request.data);
  if (!Object.hasOwn(actions, actionName)) {
    throw new CodedError(ErrorCode.INVALID_ARGUMENT, `action ${actionName} is not registered`);
  }
  const { schema, run, allowsSignedOut, ...flags } = actions[actionName];
  const resolveAccount = allowsSignedOut ? findActiveAccount : getActiveAccount;
  const account = await resolveAccount(context, request.auth?.token, flags);
  return run(context, account?.user.uid ?? null, parseInput(schema, input ?? {}), account);
}
