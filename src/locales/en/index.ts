import common from './common.json';
import errors from './errors.json';

/** One entry per area; a key reads `area.name`, as in `t('common.cancel')`. */
export const en = {
  common,
  errors,
};
