import { apps } from './apps';
import { backup } from './backup';
import { common } from './common';
import { contacts } from './contacts';
import { firstRun } from './firstRun';
import { home } from './home';
import { location } from './location';
import { locationSms } from './locationSms';
import { medical } from './medical';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { pin } from './pin';
import { safety } from './safety';
import { settings } from './settings';
import { sos } from './sos';
import { sosAlert } from './sosAlert';

export const en = {
  apps,
  backup,
  common,
  contacts,
  firstRun,
  home,
  location,
  locationSms,
  medical,
  notifications,
  permissions,
  pin,
  safety,
  settings,
  sos,
  sosAlert,
} as const;
