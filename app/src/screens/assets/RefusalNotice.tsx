import type { Problem } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { useProblemText } from '../../hooks/useProblemText';

/** Why the server refused the edit that this editor was opened to fix. */
export function RefusalNotice({ refusal }: { refusal?: Problem }) {
  const { t } = useTranslation();
  const textOf = useProblemText();
  return refusal ? <Notice tone="warning" title={t('assets.refused')} message={textOf(refusal)} /> : null;
}
