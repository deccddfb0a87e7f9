import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { spacing } from '../../theme';

interface SignInStepProps {
  title: string;
  message: string;
  submitLabel: string;
  canSubmit: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** The layout that the steps of email sign-in share. */
export const SignInStep = ({
  title,
  message,
  submitLabel,
  canSubmit,
  isSubmitting,
  onSubmit,
  children,
}: SignInStepProps) => (
  <Screen header={<TitleBar />} showsOfflineStrip={false}>
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="paragraph" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollView>
    <ActionBar>
      <Button
        label={submitLabel}
        disabled={!canSubmit}
        isLoading={isSubmitting}
        onPress={onSubmit}
        style={styles.submit}
      />
    </ActionBar>
  </Screen>
);

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  message: { marginBottom: spacing.md },
  submit: { flex: 1 },
});
