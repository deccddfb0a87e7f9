import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { spacing } from '../../../theme';
import { GiveUpButton } from '../inputs/GiveUpButton';
import { RecognitionBar } from '../inputs/RecognitionBar';
import type { AnswerInputProps } from '../inputs/types';
import { InkBoard } from './InkBoard';
import type { PaperKind } from './Paper';
import type { Ink } from './useInk';
import type { PenReading } from './usePenReading';

interface CanvasStepProps extends AnswerInputProps {
  kind: PaperKind;
  ink: Ink;
  reading: PenReading;
}

export const CanvasStep = (props: CanvasStepProps) => {
  const { header, kind, ink, reading, onSubmit } = props;
  const navigation = useNavigation();
  const isEmpty = ink.strokes.length === 0;
  const errorMessage =
    reading.errorCode === 'service_unavailable'
      ? t(`inputs.${kind}.unavailable`)
      : getErrorMessage(reading.errorCode);

  // On iOS, a stroke to the right would otherwise swipe the screen away.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.header}
        contentContainerStyle={[layoutStyles.content, styles.headerContent]}
      >
        {header}
      </ScrollView>
      <InkBoard kind={kind} ink={ink} isEnabled={!reading.isReading} />
      {reading.isReading ? (
        <RecognitionBar message={t(`inputs.${kind}.reading`)} onStop={reading.stopReading} />
      ) : (
        <ActionBar accessory={reading.errorCode && <Notice tone="error" message={errorMessage} />}>
          {isEmpty && (
            <GiveUpButton onPress={() => onSubmit({ rawInput: '', confirmedText: '' })} />
          )}
          <Button
            label={t(reading.errorCode ? 'common.retry' : 'common.continue')}
            disabled={isEmpty}
            onPress={() => reading.startReading()}
            style={layoutStyles.fill}
          />
        </ActionBar>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: { flexGrow: 0, maxHeight: '36%' },
  headerContent: { paddingBottom: spacing.md },
});
