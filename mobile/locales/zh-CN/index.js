import auth from './auth.json';
import common from './common.json';
import community from './community.json';
import entry from './entry.json';
import home from './home.json';
import learn from './learn.json';
import log from './log.json';
import me from './me.json';
import profiles from './profiles.json';
import staff from './staff.json';
import sync from './sync.json';

export const zhCN = {
  auth,
  common,
  community,
  entry,
  home,
  learn,
  log,
  me,
  profiles,
  staff,
  sync,
};
