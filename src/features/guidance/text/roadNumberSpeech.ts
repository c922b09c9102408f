import { t } from '../../../i18n';

const ROAD_NUMBER_PATTERN = /\b([ABM])(\d{1,4})\b(\s?\(M\))?/g;

/**
 * Rewrites each road number in `text` so that a speech engine says it as UK drivers do: "A307"
 * becomes "A3 oh 7". The letter stays joined to a digit, since a lone "A" is read as the article.
 */
export function spellOutRoadNumbers(text: string): string {
  return text.replace(
    ROAD_NUMBER_PATTERN,
    (_match, letter: string, digits: string, motorwaySuffix?: string) =>
      `${letter}${spellOutDigits(digits)}${motorwaySuffix ? ' M' : ''}`,
  );
}

function spellOutDigits(digits: string): string {
  const firstDigit = digits.slice(0, 1);
  const otherDigits = digits.slice(1);
  if (digits.length <= 2) {
    return digits;
  }
  if (otherDigits === '00') {
    return `${firstDigit} ${t('guidance.speech.hundred')}`;
  }
  if (otherDigits === '000') {
    return `${firstDigit} ${t('guidance.speech.thousand')}`;
  }
  if (digits.length === 3 && digits.endsWith('0')) {
    return `${firstDigit} ${otherDigits}`;
  }
  return [...digits].map(digit => (digit === '0' ? t('guidance.speech.zero') : digit)).join(' ');
}
