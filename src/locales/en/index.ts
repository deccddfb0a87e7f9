import common from './common.json';
import errors from './errors.json';
import progress from './progress.json';
import review from './review.json';
import tabs from './tabs.json';

/** One entry per area; a key reads `area.name`, as in `t('common.cancel')`. */
export const en = {
  common,
  errors,
  progress,
  review,
  tabs,
};
