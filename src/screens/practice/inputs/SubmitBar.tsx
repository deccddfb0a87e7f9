import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { layoutStyles } from '../layoutStyles';

interface SubmitBarProps {
  /** Offers "Don't know" in place of an answer. */
  isEmpty: boolean;
  isInvalid?: boolean;
  onSubmit: () => void;
}

export const SubmitBar = ({ isEmpty, isInvalid, onSubmit }: SubmitBarProps) => {
  const { t } = useTranslation();
  return (
    <ActionBar>
      {isEmpty && (
        <Button label={t('practice.answer.giveUp')} variant="secondary" onPress={onSubmit} />
      )}
      <Button
        label={t('practice.answer.submit')}
        disabled={isEmpty || isInvalid}
        onPress={onSubmit}
        style={layoutStyles.fill}
      />
    </ActionBar>
  );
};
