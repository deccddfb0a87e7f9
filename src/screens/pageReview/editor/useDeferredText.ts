import { useRef, useState } from 'react';

interface PendingText {
  text: string;
  /** The callback of the first keystroke, which knows the text that was typed over. */
  report: (text: string) => void;
}

/** Timers run after the frame that `requestAnimationFrame` precedes. */
export const runAfterPaint = (callback: () => void) =>
  requestAnimationFrame(() => setTimeout(callback));

/** Shows a keystroke in its field at once, and calls the costlier `onChangeText` a frame later. */
export const useDeferredText = (value: string, onChangeText: (text: string) => void) => {
  const [typedText, setTypedText] = useState<string>();
  const pending = useRef<PendingText>(undefined);

  const discardPendingText = () => {
    pending.current = undefined;
    setTypedText(undefined);
  };

  const flushPendingText = () => {
    pending.current?.report(pending.current.text);
    discardPendingText();
  };

  const changeText = (text: string) => {
    pending.current = { text, report: pending.current?.report ?? onChangeText };
    setTypedText(text);
    runAfterPaint(flushPendingText);
  };

  return {
    value: typedText ?? value,
    onChangeText: changeText,
    flushPendingText,
    discardPendingText,
  };
};
