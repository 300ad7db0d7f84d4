import alerts from './alerts.json';
import auth from './auth.json';
import cabinets from './cabinets.json';
import care from './care.json';
import common from './common.json';
import errors from './errors.json';
import exports from './exports.json';
import home from './home.json';
import imports from './imports.json';
import items from './items.json';
import levels from './levels.json';
import pairing from './pairing.json';
import reminders from './reminders.json';
import reports from './reports.json';
import settings from './settings.json';
import shop from './shop.json';
import sync from './sync.json';
import tastings from './tastings.json';

export default {
  alerts,
  auth,
  cabinets,
  care,
  common,
  errors,
  exports,
  home,
  imports,
  items,
  levels,
  pairing,
  reminders,
  reports,
  settings,
  shop,
  sync,
  tastings,
};
