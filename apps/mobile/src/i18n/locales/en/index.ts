import calls from './calls.json';
import chat from './chat.json';
import common from './common.json';
import errors from './errors.json';
import format from './format.json';
import history from './history.json';
import lock from './lock.json';
import media from './media.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import pairing from './pairing.json';
import permissions from './permissions.json';
import safety from './safety.json';
import search from './search.json';
import settings from './settings.json';
import subscription from './subscription.json';
import voice from './voice.json';

export const en = {
  calls,
  chat,
  common,
  errors,
  format,
  history,
  lock,
  media,
  notifications,
  onboarding,
  pairing,
  permissions,
  safety,
  search,
  settings,
  subscription,
  voice,
};
