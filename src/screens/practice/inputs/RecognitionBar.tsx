import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { layoutStyles } from '../../../components/layoutStyles';
import { useTheme } from '../../../theme';

/** Replaces an input's buttons while the server recognises the answer. */
export const RecognitionBar = ({ message, onStop }: { message: string; onStop: () => void }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActionBar>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText aria-live="polite" style={layoutStyles.fill}>
        {message}
      </AppText>
      <Button label={t('inputs.stop')} variant="secondary" icon={CircleStop} onPress={onStop} />
    </ActionBar>
  );
};
