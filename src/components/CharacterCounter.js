import { countGraphemes } from '../../functions/shared/text.js';
import { AppText } from './AppText.js';

export function CharacterCounter({ text, maxLength }) {
  const length = countGraphemes(text);
  const isOverLimit = length > maxLength;
  return (
    <AppText
      variant={isOverLimit ? 'captionBold' : 'caption'}
      color={isOverLimit ? 'error' : 'textSecondary'}
      aria-label={`${length} of ${maxLength} characters`}
    >
      {`${length} / ${maxLength}`}
    </AppText>
  );
}
