import { useEffect, useImperativeHandle, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';

// The app and each open modal have a host. The last one activated is the topmost.
const hostSetters = [];

/**
 * Resolves to whether the user confirmed. `options` is
 * `{ title, message, confirmLabel, cancelLabel?, isDestructive? }`.
 */
export function requestConfirmation(options) {
  Keyboard.dismiss();
  return new Promise((resolve) => hostSetters.at(-1)({ ...options, resolve }));
}

function ConfirmDialog({ ref, request, onResolve }) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  const cancelRequest = () => onResolve(false);
  useImperativeHandle(ref, () => ({ cancelRequest }));

  return (
    <Dialog title={title} message={message} onDismiss={cancelRequest}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onResolve(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={cancelRequest} />
    </Dialog>
  );
}

/**
 * Shows confirmations over `children` while it `isActive`. `dialogRef` holds `{ cancelRequest }`
 * while one is open.
 */
export function ConfirmDialogHost({ isActive = true, dialogRef, children }) {
  const [request, setRequest] = useState(null);
  if (request && !isActive) setRequest(null);

  useEffect(() => {
    if (!isActive) return undefined;
    hostSetters.push(setRequest);
    return () => hostSetters.splice(hostSetters.indexOf(setRequest), 1);
  }, [isActive]);

  // A request that is replaced or removed before it is resolved counts as cancelled.
  useEffect(() => () => request?.resolve(false), [request]);

  function resolveRequest(isConfirmed) {
    request.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <>
      {/* TalkBack ignores aria-modal. A collapsable view would move its children on each change. */}
      <View aria-hidden={Boolean(request)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {request && (
        <ConfirmDialog
          key={request.title}
          ref={dialogRef}
          request={request}
          onResolve={resolveRequest}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
