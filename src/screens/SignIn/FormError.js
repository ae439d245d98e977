import { AppText } from '../../components/AppText.js';

export function FormError({ message }) {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </AppText>
  );
}
