import { t } from '../../i18n';
import { Notice } from '../Notice';

/** Accompanies everything that a study engine wrote or graded. */
export const AiWarning = () => <Notice message={t('common.aiWarning')} />;
