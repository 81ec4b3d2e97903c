import alerts from './alerts.json';
import analysis from './analysis.json';
import auth from './auth.json';
import common from './common.json';
import community from './community.json';
import entry from './entry.json';
import foods from './foods.json';
import home from './home.json';
import label from './label.json';
import learn from './learn.json';
import log from './log.json';
import me from './me.json';
import photo from './photo.json';
import profiles from './profiles.json';
import reminders from './reminders.json';
import staff from './staff.json';
import sync from './sync.json';

export const en = {
  alerts,
  analysis,
  auth,
  common,
  community,
  entry,
  foods,
  home,
  label,
  learn,
  log,
  me,
  photo,
  profiles,
  reminders,
  staff,
  sync,
};
