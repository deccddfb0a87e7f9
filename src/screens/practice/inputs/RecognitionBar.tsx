import CircleStop from 'lucide-react-native/icons/circle-stop';
import { ActivityIndicator } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { layoutStyles } from '../../../components/layoutStyles';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme';

/** Replaces an input's buttons while the server recognises the answer. */
export const RecognitionBar = ({ message, onStop }: { message: string; onStop: () => void }) => {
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
