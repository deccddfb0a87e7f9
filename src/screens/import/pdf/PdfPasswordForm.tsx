import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useUserServices } from '../../../services/appServices';
import type { PdfUpload } from '../../../services/upload';
import { layoutStyles } from '../layoutStyles';
import { PdfCard } from '../PdfCard';

const MAX_PASSWORD_LENGTH = 256;

interface PdfPasswordFormProps {
  upload: PdfUpload;
  /** Receives the accepted password, unless the whole PDF was imported at once. */
  onRangeNeeded: (password: string) => void;
}

export const PdfPasswordForm = ({ upload, onRangeNeeded }: PdfPasswordFormProps) => {
  const { uploads } = useUserServices();
  const isOnline = useIsOnline();
  const [password, setPassword] = useState('');
  const [isPasswordShown, setIsPasswordShown] = useState(false);

  const unlocking = useMutation({
    mutationFn: async () => {
      if (!(await uploads.importWholePdf(upload, password))) {
        onRangeNeeded(password);
      }
    },
  });
  const canUnlock = isOnline && password !== '';

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.scrollContent}
      >
        <PdfCard name={upload.fileName} byteCount={upload.file.byteCount}>
          <Notice
            tone="warning"
            icon={LockKeyhole}
            message={getErrorMessage('pdf_password_required')}
          />
          <TextField
            label={t('import.pdf.password')}
            hint={t('import.pdf.passwordHint')}
            error={unlocking.isError ? getErrorMessage(unlocking.error) : null}
            value={password}
            maxLength={MAX_PASSWORD_LENGTH}
            secureTextEntry={!isPasswordShown}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            returnKeyType="go"
            onChangeText={setPassword}
            onSubmitEditing={() => canUnlock && !unlocking.isPending && unlocking.mutate()}
            trailing={
              <IconButton
                icon={isPasswordShown ? EyeOff : Eye}
                label={t(isPasswordShown ? 'import.pdf.hidePassword' : 'import.pdf.showPassword')}
                onPress={() => setIsPasswordShown(!isPasswordShown)}
              />
            }
          />
        </PdfCard>
      </ScrollView>
      <ActionBar>
        <Button
          label={t(isOnline ? 'import.pdf.unlock' : 'common.needsConnection')}
          disabled={!canUnlock}
          isLoading={unlocking.isPending}
          onPress={unlocking.mutate}
          style={layoutStyles.fill}
        />
      </ActionBar>
    </>
  );
};
