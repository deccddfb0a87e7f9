import type { ReactNode } from 'react';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { layoutStyles } from '../../../components/layoutStyles';
import { ScrollBody } from '../../../components/ScrollBody';
import { t } from '../../../i18n';
import { GiveUpButton } from './GiveUpButton';

interface AnswerFormProps {
  /** Offers "Don't know", which submits the empty answer. */
  isEmpty: boolean;
  isInvalid?: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

export const AnswerForm = ({ isEmpty, isInvalid, onSubmit, children }: AnswerFormProps) => (
  <>
    <ScrollBody>{children}</ScrollBody>
    <ActionBar>
      {isEmpty && <GiveUpButton onPress={onSubmit} />}
      <Button
        label={t('practice.answer.submit')}
        disabled={isEmpty || isInvalid}
        onPress={onSubmit}
        style={layoutStyles.fill}
      />
    </ActionBar>
  </>
);
