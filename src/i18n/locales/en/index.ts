import auth from './auth.json';
import cabinets from './cabinets.json';
import common from './common.json';
import errors from './errors.json';
import home from './home.json';
import items from './items.json';
import levels from './levels.json';
import pairing from './pairing.json';
import reminders from './reminders.json';
import sync from './sync.json';
import tastings from './tastings.json';

export default {
  auth,
  cabinets,
  common,
  errors,
  home,
  items,
  levels,
  pairing,
  reminders,
  sync,
  tastings,
};
