import { useRef, useState } from 'react';

import { showToast } from '../../../components/Toast';
import {
  convertFormToText,
  createAidForm,
  hasTextThatDraftReplaces,
  type AidForm,
} from '../../../domain/memoryAid/aidForm';
import {
  EMPTY_AID_TEXT,
  isBlankAidText,
  type AidText,
  type AidType,
} from '../../../domain/memoryAid/aidText';
import { t } from '../../../i18n';
import { useUserServices } from '../../../services/appServices';
import type { SeenAid } from '../../../store/actions/createMemoryAidActions';

interface EditorState {
  form: AidForm;
  /** Absent until there is something to save. */
  saved?: SeenAid;
  /** `form` began as a draft in this editor. It outlasts the first edit, so that the layout holds still. */
  showsDraft: boolean;
  /** `form` is a generated draft that the learner has neither edited nor saved. */
  isUnsavedDraft: boolean;
}

const createState = (saved?: SeenAid): EditorState => ({
  form: createAidForm(saved?.text ?? EMPTY_AID_TEXT),
  saved,
  showsDraft: false,
  isUnsavedDraft: false,
});

export type AidEditor = ReturnType<typeof useAidEditor>;

/** Saves every edit as it is typed, so that neither leaving nor a crash loses text. */
export const useAidEditor = (chapterId: string, type: AidType, initialAid?: SeenAid) => {
  const { memoryAids, records } = useUserServices();
  const [state, setState] = useState(() => createState(initialAid));
  // A toast's Undo and a drafting job call in after later renders.
  const latestState = useRef(state);
  const replaceState = (nextState: EditorState) => {
    latestState.current = nextState;
    setState(nextState);
  };

  const changeForm = (getChanges: (form: AidForm) => Partial<AidForm>) => {
    const { form: previousForm, saved } = latestState.current;
    const form = { ...previousForm, ...getChanges(previousForm) };
    const text = convertFormToText(type, form);
    const needsRecord = saved !== undefined || !isBlankAidText(text);
    replaceState({
      ...latestState.current,
      form,
      saved: needsRecord ? memoryAids.saveAid(chapterId, type, text, saved) : undefined,
      isUnsavedDraft: false,
    });
  };

  return {
    ...state,
    type,
    changeForm,
    saveForm: () => changeForm(() => ({})),

    /** A draft never replaces the learner's writing: it then starts a new aid. */
    showDraft(draft: AidText): void {
      const { form, saved, isUnsavedDraft } = latestState.current;
      const startsNewAid = !isUnsavedDraft && hasTextThatDraftReplaces(form);
      const target = startsNewAid ? undefined : saved;
      if (startsNewAid) {
        showToast({ message: t('memoryAid.editor.earlierAidKept') });
      }
      replaceState({
        form: createAidForm({ ...draft, title: target?.text.title || draft.title }),
        saved: target,
        showsDraft: true,
        isUnsavedDraft: true,
      });
    },

    /** Shows the stored text, after the learner has settled a conflict. */
    reloadForm(): void {
      const id = latestState.current.saved?.id ?? '';
      const text = records.getDetail('memoryAids', id);
      replaceState(createState(text && { id, text }));
    },
  };
};
