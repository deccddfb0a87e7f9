import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

/** Accompanies everything that a study engine wrote or graded. */
export const AiWarning = () => {
  const { t } = useTranslation();
  return <Notice message={t('common.aiWarning')} />;
};
