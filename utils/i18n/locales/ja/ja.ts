import {backup} from './backup';
import {categories} from './categories';
import {common} from './common';
import {performers} from './performers';
import {records} from './records';
import {reminders} from './reminders';
import {settings} from './settings';
import {share} from './share';
import {signIn} from './signIn';
import {stats} from './stats';

export const ja = {backup, categories, common, performers, records, reminders, settings, share, signIn, stats};
