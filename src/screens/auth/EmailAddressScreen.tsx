import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { useAppServices } from '../../services/appServices';
import { SignInStep } from './SignInStep';

const MAX_EMAIL_LENGTH = 320;

export const EmailAddressScreen = ({ navigation }: SignedOutScreenProps<'EmailAddress'>) => {
  const { session } = useAppServices();
  const [typedEmail, setTypedEmail] = useState('');
  const codeRequest = useMutation({
    mutationFn: (address: string) => session.requestEmailCode(address),
  });
  const email = typedEmail.trim().toLowerCase();

  const requestCode = () => {
    if (email !== '' && !codeRequest.isPending) {
      codeRequest.mutate(email, { onSuccess: () => navigation.navigate('EmailCode', { email }) });
    }
  };

  return (
    <SignInStep
      title={t('auth.emailTitle')}
      message={t('auth.emailMessage')}
      submitLabel={t('auth.sendCode')}
      canSubmit={email !== ''}
      isSubmitting={codeRequest.isPending}
      onSubmit={requestCode}
    >
      <TextField
        label={t('auth.emailLabel')}
        placeholder={t('auth.emailPlaceholder')}
        value={typedEmail}
        error={codeRequest.error && getErrorMessage(codeRequest.error)}
        onChangeText={setTypedEmail}
        onSubmitEditing={requestCode}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
      />
    </SignInStep>
  );
};
