import { useState } from 'react';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { TextField } from '../TextField';

interface TitleFormProps {
  label: string;
  placeholder?: string;
  initialValue?: string;
  maxLength: number;
  submitLabel: string;
  /** Receives the trimmed text, which is never empty. */
  onSubmit: (value: string) => void;
}

const TitleForm = ({ initialValue = '', submitLabel, onSubmit, ...fieldProps }: TitleFormProps) => {
  const [text, setText] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const value = text.trim();

  // The form stays on screen while the sheet closes, so a second press must do nothing.
  const submitValue = () => {
    if (value !== '' && !isSubmitted) {
      setIsSubmitted(true);
      onSubmit(value);
    }
  };

  return (
    <>
      <TextField
        {...fieldProps}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitValue}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <Button label={submitLabel} disabled={value === ''} onPress={submitValue} />
    </>
  );
};

interface TitleSheetProps extends TitleFormProps {
  isVisible: boolean;
  /** Also called after `onSubmit`. */
  onClose: () => void;
  title: string;
}

/** A sheet with one text field, for naming or renaming a record. */
export const TitleSheet = ({
  isVisible,
  onClose,
  title,
  onSubmit,
  ...formProps
}: TitleSheetProps) => (
  <BottomSheet isVisible={isVisible} onClose={onClose} title={title}>
    <TitleForm
      {...formProps}
      onSubmit={value => {
        onSubmit(value);
        onClose();
      }}
    />
  </BottomSheet>
);
