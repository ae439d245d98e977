import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { resolveOperations } from '../imaging/edit.js';
import {
  appendStep,
  canRedo,
  EMPTY_EDIT_SESSION,
  getNextOperationId,
  redoStep,
  undoStep,
} from './editSession.js';

function createEntry(id, strength = 100) {
  return { id, tool: 'sepia', params: { strength } };
}

function addOperation(session) {
  return appendStep(session, createEntry(getNextOperationId(session)));
}

function repeatChange(count, getNextSession, session = EMPTY_EDIT_SESSION) {
  return Array.from({ length: count }).reduce((current) => getNextSession(current), session);
}

function getIds(session) {
  return resolveOperations(session).map(({ id }) => id);
}

it('restores an undone step on redo', () => {
  const session = repeatChange(2, addOperation);
  expect(redoStep(undoStep(session))).toEqual(session);
});

it('discards the redo entries when a step is appended', () => {
  const undoneSession = repeatChange(2, undoStep, repeatChange(3, addOperation));
  expect(canRedo(addOperation(undoneSession))).toBe(false);
});

it('adds no step for an unchanged operation', () => {
  const session = addOperation(EMPTY_EDIT_SESSION);
  expect(appendStep(session, createEntry('op1'))).toBe(session);
});

it('restores a deleted operation in its original position on undo', () => {
  const session = appendStep(repeatChange(3, addOperation), { id: 'op2', isDeleted: true });
  expect(getIds(undoStep(session))).toEqual(['op1', 'op2', 'op3']);
});

it('undoes only the latest 30 steps', () => {
  const session = repeatChange(40, undoStep, repeatChange(33, addOperation));
  expect(getIds(session)).toEqual(['op1', 'op2', 'op3']);
});

it('compacts the changes older than 30 steps into one entry per operation', () => {
  const entries = Array.from({ length: 100 }, (_, index) => createEntry('op1', index + 1));
  const session = entries.reduce(
    (current, entry) => appendStep(current, entry),
    EMPTY_EDIT_SESSION,
  );
  expect(session.operations).toEqual(entries.slice(-31));
});

it('refuses operation 201', () => {
  const session = repeatChange(200, addOperation);
  expect(() => addOperation(session)).toThrow(
    expect.objectContaining({ errorCode: ErrorCode.OPERATION_LIMIT }),
  );
});

it('allows a change to an existing operation at the limit', () => {
  const session = appendStep(repeatChange(200, addOperation), createEntry('op1', 5));
  expect(resolveOperations(session)[0].params.strength).toBe(5);
});
