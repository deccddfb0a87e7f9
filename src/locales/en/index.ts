import auth from './auth.json';
import book from './book.json';
import chapter from './chapter.json';
import common from './common.json';
import errors from './errors.json';
import importing from './import.json';
import inputs from './inputs.json';
import library from './library.json';
import memoryAid from './memoryAid.json';
import notebook from './notebook.json';
import permissions from './permissions.json';
import pageReview from './pageReview.json';
import practice from './practice.json';
import progress from './progress.json';
import recall from './recall.json';
import review from './review.json';
import search from './search.json';
import settings from './settings.json';
import source from './source.json';
import tabs from './tabs.json';
import tutor from './tutor.json';

/** One entry per area; a key reads `area.name`, as in `t('common.cancel')`. */
export const en = {
  auth,
  book,
  chapter,
  common,
  errors,
  import: importing,
  inputs,
  library,
  memoryAid,
  notebook,
  permissions,
  pageReview,
  practice,
  progress,
  recall,
  review,
  search,
  settings,
  source,
  tabs,
  tutor,
};
