import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../../components/Notice';
import { Row, RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TitleBar } from '../../components/TitleBar';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
import { setAppearanceMode, spacing, useAppearanceStore } from '../../theme';
import { AccountCard } from './AccountCard';
import { DeletionSection } from './DeletionSection';
import { RefusedChangesSection } from './RefusedChangesSection';
import { SignOutDialog } from './SignOutDialog';
import { SyncSection } from './SyncSection';

const APPEARANCE_MODES = ['system', 'light', 'dark'] as const;

export const SettingsScreen = () => {
  const insets = useSafeAreaInsets();
  const appearanceMode = useAppearanceStore(state => state.mode);
  const { unsentChangeCount, pendingUploadCount, refusedChanges, hasStorageFailure } =
    useSyncStatus();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const unsentCount = unsentChangeCount + pendingUploadCount;

  return (
    <Screen header={<TitleBar title={t('settings.title')} />}>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <AccountCard />
        {hasStorageFailure && <Notice tone="error" message={t('settings.storageFailure')} />}
        <RefusedChangesSection entries={refusedChanges} />
        <RowGroup title={t('settings.appearance')}>
          <View style={styles.appearance}>
            <SegmentedControl
              label={t('settings.appearance')}
              options={APPEARANCE_MODES.map(mode => ({
                value: mode,
                label: t(`settings.appearanceModes.${mode}`),
              }))}
              value={appearanceMode}
              onChange={setAppearanceMode}
            />
          </View>
        </RowGroup>
        <SyncSection unsentCount={unsentCount} />
        <RowGroup title={t('settings.aboutAi')}>
          <Row
            icon={Info}
            label={t('settings.aiNotice')}
            description={t('settings.aiNoticeDetail')}
          />
        </RowGroup>
        <RowGroup title={t('settings.account')}>
          <Row
            icon={LogOut}
            label={t('settings.signOut')}
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </RowGroup>
        <DeletionSection />
      </ScrollView>
      <SignOutDialog
        isVisible={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
        unsentCount={unsentCount}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  appearance: { paddingVertical: spacing.sm },
});
