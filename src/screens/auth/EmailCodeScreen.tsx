import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { getErrorCode } from '../../services/api';
import { useAppServices } from '../../services/appServices';
import { createThemedStyles, fonts, spacing, useTheme } from '../../theme';
import { SignInStep } from './SignInStep';
import { useCountdown } from './useCountdown';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

export const EmailCodeScreen = ({ route }: SignedOutScreenProps<'EmailCode'>) => {
  const { email } = route.params;
  const { colors } = useTheme();
  const styles = useStyles();
  const { session } = useAppServices();
  const inputRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  const clearCode = () => inputRef.current?.setValue('');

  const signIn = useMutation({
    mutationFn: (enteredCode: string) => session.signInWithEmailCode(email, enteredCode),
    onError: error => {
      // After any other failure the same code can be sent again.
      if (getErrorCode(error) === 'email_code_invalid') {
        clearCode();
      }
    },
  });
  const resend = useMutation({
    mutationFn: () => session.requestEmailCode(email),
    onMutate: () => signIn.reset(),
    onSuccess: () => {
      clearCode();
      restartCountdown();
    },
  });
  const failure = signIn.error ?? resend.error;

  return (
    <SignInStep
      title={t('auth.codeTitle')}
      message={t('auth.codeMessage', { email })}
      submitLabel={t('auth.signIn')}
      canSubmit={code.length === CODE_LENGTH}
      isSubmitting={signIn.isPending}
      onSubmit={() => signIn.mutate(code)}
    >
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        focusColor={colors.text}
        onTextChange={setCode}
        onFilled={filledCode => signIn.mutate(filledCode)}
        textInputProps={{
          'aria-label': t('auth.codeLabel'),
          // A pasted code may carry spaces, which the default handler would refuse.
          maxLength: undefined,
          onChangeText: text => {
            const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
            if (digits !== code && !signIn.isPending) {
              signIn.reset();
              inputRef.current?.setValue(digits);
            }
          },
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: styles.cell,
          pinCodeTextStyle: styles.digit,
        }}
      />
      {failure && <Notice tone="error" message={getErrorMessage(failure)} />}
      {resend.isSuccess && !failure && <Notice tone="success" message={t('auth.codeResent')} />}
      {remainingSeconds > 0 ? (
        <AppText variant="label" color="textSecondary" align="center" style={styles.countdown}>
          {t('auth.resendCountdown', { seconds: remainingSeconds })}
        </AppText>
      ) : (
        <Button
          variant="plain"
          size="compact"
          label={t('auth.resendCode')}
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
    </SignInStep>
  );
};

const useStyles = createThemedStyles(colors => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    borderWidth: 1.5,
    borderRadius: 14,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  countdown: { paddingVertical: 13 },
  digit: { fontFamily: fonts.bold, fontSize: 24, color: colors.text },
}));
