import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useToastClearance } from '../../components/Toast';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { SignedOutScreenProps } from '../../navigation/routes';
import { useAppServices } from '../../services/appServices';
import { spacing } from '../../theme';
import { WelcomeHero } from './WelcomeHero';

type AgeQuestionState = 'asking' | 'dismissed' | 'declined';

export const WelcomeScreen = ({ navigation }: SignedOutScreenProps<'Welcome'>) => {
  const insets = useSafeAreaInsets();
  const { session } = useAppServices();
  const { isAgeConfirmed, endReason } = useSession();
  const [ageQuestion, setAgeQuestion] = useState<AgeQuestionState>('asking');
  const googleSignIn = useMutation({ mutationFn: () => session.signInWithGoogle() });
  const [actionsHeight, setActionsHeight] = useState(0);
  const paddingBottom = insets.bottom + spacing.lg;
  useToastClearance(paddingBottom + actionsHeight);

  const requireAge = (action: () => void) =>
    isAgeConfirmed ? action : () => setAgeQuestion('asking');

  return (
    <Screen showsOfflineStrip={false}>
      {ageQuestion === 'declined' ? (
        <EmptyState
          drawing="book"
          icon={Lock}
          title={t('auth.blockedTitle')}
          message={t('auth.blockedMessage')}
          bottomInset={insets.bottom}
        >
          <Button
            variant="plain"
            label={t('auth.blockedMistake')}
            onPress={() => setAgeQuestion('asking')}
          />
        </EmptyState>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <WelcomeHero />
          <View
            onLayout={event => setActionsHeight(event.nativeEvent.layout.height)}
            style={styles.actions}
          >
            {googleSignIn.isError && (
              <Notice tone="error" message={getErrorMessage(googleSignIn.error)} />
            )}
            {endReason && !googleSignIn.isError && (
              <Notice tone="info" message={getErrorMessage(endReason)} />
            )}
            <Button
              label={t('auth.continueWithGoogle')}
              isLoading={googleSignIn.isPending}
              onPress={requireAge(() => googleSignIn.mutate())}
            />
            <Button
              variant="secondary"
              icon={Mail}
              label={t('auth.continueWithEmail')}
              onPress={requireAge(() => navigation.navigate('EmailAddress'))}
            />
            <AppText variant="caption" color="textSecondary" align="center">
              {t('auth.footnote')}
            </AppText>
          </View>
        </ScrollView>
      )}
      <ConfirmDialog
        isVisible={!isAgeConfirmed && ageQuestion === 'asking'}
        icon={UserCheck}
        title={t('auth.ageTitle')}
        message={t('auth.ageMessage')}
        confirmLabel={t('auth.ageConfirm')}
        cancelLabel={t('auth.ageDecline')}
        onConfirm={() => session.confirmAge()}
        onCancel={() => setAgeQuestion('declined')}
        onClose={() => setAgeQuestion('dismissed')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingTop: 44,
    paddingHorizontal: spacing.xl,
  },
  actions: { gap: spacing.md },
});
