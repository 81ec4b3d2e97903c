import { SLIDE_UP_OPTIONS } from './options';
import { AlertScreen } from '../../screens/alerts/AlertScreen';
import { AddEntryScreen } from '../../screens/entry/AddEntryScreen';
import { EditEntryScreen } from '../../screens/entry/EditEntryScreen';
import { FailedEntriesScreen } from '../../screens/entry/FailedEntriesScreen';
import { RemindersScreen } from '../../screens/reminders/RemindersScreen';

export const ENTRY_ROUTES = [
  // { profileId, type?, day?, meal?: { carbsG, mealItems, source } }
  { name: 'AddEntry', component: AddEntryScreen, options: SLIDE_UP_OPTIONS },
  // { profileId, entry }
  { name: 'EditEntry', component: EditEntryScreen, options: SLIDE_UP_OPTIONS },
  // { profileId }
  { name: 'FailedEntries', component: FailedEntriesScreen },
  // { profileId, entry, otherEntries, isSaved }; entry is one that listAlertEntries returns.
  { name: 'Alert', component: AlertScreen, options: SLIDE_UP_OPTIONS },
  { name: 'Reminders', component: RemindersScreen },
];
