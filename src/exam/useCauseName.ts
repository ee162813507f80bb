import { useTranslation } from 'react-i18next';
import type { Cause } from 'core/exam/findings';
import { CONTRASTS, type Contrast } from 'core/pinyin/contrasts';

const isContrast = (cause: Cause): cause is Contrast =>
  CONTRASTS.some(contrast => contrast === cause);

export function useCauseName(): (cause: Cause) => string {
  const { t } = useTranslation(['exam', 'common']);
  return cause =>
    isContrast(cause) ? t(`common:contrast.${cause}`) : t(`cause.${cause}`);
}
