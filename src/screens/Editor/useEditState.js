import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../../components/Toasts.js';
import { resolveOperations } from '../../imaging/edit.js';
import { getDefaultParams } from '../../imaging/tools/registry.js';
import { updateDraft } from '../../store/draftThunks.js';
import { appendStep, getNextOperationId, redoStep, undoStep } from '../../store/editSession.js';
import { getMaskTarget, isInvertedByDefault, WHOLE_PHOTO_CHOICE } from './maskTarget.js';
import { findRailForTool, RAILS } from './rails.js';

/** The open rail, the operation being edited, and the actions that preview and commit changes. */
export function useEditState({ draft, canvas, resetZoom }) {
  const dispatch = useDispatch();
  const [rail, setRail] = useState(RAILS[0]);
  const [activeOperationId, setActiveOperationId] = useState(null);
  const [maskChoice, setMaskChoice] = useState(WHOLE_PHOTO_CHOICE);

  const operations = useMemo(
    () => resolveOperations({ operations: draft.operations, cursor: draft.cursor }),
    [draft.operations, draft.cursor],
  );
  const findOperation = (operationId) => operations.find(({ id }) => id === operationId) ?? null;
  const railOperations = operations.filter(({ tool }) => tool in rail.toolLabels);
  const defaultOperation = rail.isSingleStep ? railOperations.at(-1) : null;
  const activeOperation =
    railOperations.find(({ id }) => id === activeOperationId) ?? defaultOperation ?? null;
  const maskTarget = getMaskTarget(activeOperation, maskChoice, draft.selectionMaskId);

  function cancelPreview() {
    canvas.setOverride({});
  }

  function changeDraft(getNextDraft) {
    dispatch(updateDraft(draft.id, getNextDraft)).catch(showErrorToast);
  }

  function changeHistory(getNextSession) {
    cancelPreview();
    changeDraft(getNextSession);
  }

  function openRail(nextRail) {
    if (nextRail === rail) return;
    cancelPreview();
    resetZoom();
    setRail(nextRail);
    setActiveOperationId(null);
    if (!nextRail.shouldKeepSelection) setMaskChoice(WHOLE_PHOTO_CHOICE);
  }

  function setActiveOperation(operation) {
    if (operation) {
      openRail(findRailForTool(operation.tool));
      setMaskChoice((choice) => ({ ...choice, isSelection: Boolean(operation.maskId) }));
    }
    setActiveOperationId(operation?.id ?? null);
  }

  function createOperation(tool, params) {
    return {
      id: getNextOperationId(draft),
      tool,
      params: { ...getDefaultParams(tool), ...params },
      maskId: maskTarget.maskId,
      isMaskInverted: isInvertedByDefault(tool) || maskChoice.isOutside,
    };
  }

  function commitOperation(operation) {
    changeHistory((session) => appendStep(session, operation));
    setActiveOperation(operation);
  }

  /** Commits `tool` in place of the active operation, or as a new one when none is active. */
  function replaceActiveTool(tool, params) {
    if (tool === activeOperation?.tool) return;
    const operation = createOperation(tool, params);
    commitOperation({ ...operation, id: activeOperation?.id ?? operation.id });
  }

  function removeOperation(operationId) {
    const entry = { ...findOperation(operationId), isDeleted: true };
    changeHistory((session) => appendStep(session, entry));
  }

  return {
    rail,
    operations,
    activeOperation,
    maskTarget,
    setMaskChoice,
    openRail,
    findOperation,
    activateOperation: (operationId) => setActiveOperation(findOperation(operationId)),
    createOperation,
    previewOperation: (operation) =>
      canvas.setOverride({ operation, liveOperationId: operation.id }),
    cancelPreview,
    commitOperation,
    replaceActiveTool,
    removeOperation,
    changeDraft,
    undoStep: () => changeHistory(undoStep),
    redoStep: () => changeHistory(redoStep),
  };
}
