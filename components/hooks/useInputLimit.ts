import {useTranslation} from 'react-i18next';
import {exceedsInputLimit, MAX_INPUT_LENGTH} from '../../lib/domain/textLimits';
import {useActions} from '../../lib/store/hooks';

/** Wraps onText so that text over MAX_INPUT_LENGTH is refused with a message. */
export function useInputLimit(
  onText: (text: string) => void,
): (text: string) => void {
  const {t} = useTranslation();
  const {showToast} = useActions();
  return text => {
    if (exceedsInputLimit(text)) {
      showToast(t('validation.inputTooLong', {max: MAX_INPUT_LENGTH}));
    } else {
      onText(text);
    }
  };
}
