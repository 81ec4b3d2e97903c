import account from './account.json';
import alerts from './alerts.json';
import analysis from './analysis.json';
import auth from './auth.json';
import care from './care.json';
import common from './common.json';
import community from './community.json';
import consultations from './consultations.json';
import devices from './devices.json';
import entry from './entry.json';
import fileImport from './fileImport.json';
import foods from './foods.json';
import home from './home.json';
import label from './label.json';
import learn from './learn.json';
import log from './log.json';
import me from './me.json';
import notifications from './notifications.json';
import photo from './photo.json';
import profiles from './profiles.json';
import reminders from './reminders.json';
import reports from './reports.json';
import shop from './shop.json';
import staff from './staff.json';
import sync from './sync.json';

export const en = {
  account,
  alerts,
  analysis,
  auth,
  care,
  common,
  community,
  consultations,
  devices,
  entry,
  fileImport,
  foods,
  home,
  label,
  learn,
  log,
  me,
  notifications,
  photo,
  profiles,
  reminders,
  reports,
  shop,
  staff,
  sync,
};
