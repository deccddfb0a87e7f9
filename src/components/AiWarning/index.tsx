import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Notice } from '../Notice';

/** Accompanies everything that a study engine wrote or graded. */
export const AiWarning = () => {
  const { t } = useTranslation();
  return <Notice message={t('common.aiWarning')} style={styles.notice} />;
};

const styles = StyleSheet.create({
  // Keeps the message on one line inside a card at a screen width of 390.
  notice: { gap: 6, paddingLeft: spacing.sm, paddingRight: spacing.xs },
});
