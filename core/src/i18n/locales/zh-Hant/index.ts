import type { StringTable } from '../../stringTable';
import calls from './calls.json';
import chat from './chat.json';
import common from './common.json';
import dates from './dates.json';
import errors from './errors.json';
import groups from './groups.json';
import guest from './guest.json';
import invites from './invites.json';
import join from './join.json';
import legal from './legal.json';
import media from './media.json';
import meetings from './meetings.json';
import members from './members.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import operator from './operator.json';
import permissions from './permissions.json';
import search from './search.json';
import settings from './settings.json';
import signIn from './signIn.json';
import transfers from './transfers.json';
import validation from './validation.json';
import webChat from './webChat.json';

export default {
  calls,
  chat,
  common,
  dates,
  errors,
  groups,
  guest,
  invites,
  join,
  legal,
  media,
  meetings,
  members,
  moderation,
  notifications,
  operator,
  permissions,
  search,
  settings,
  signIn,
  transfers,
  validation,
  webChat,
} satisfies StringTable;
