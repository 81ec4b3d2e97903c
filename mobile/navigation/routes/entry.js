import { SLIDE_UP_OPTIONS } from './options';
import { AddEntryScreen } from '../../screens/entry/AddEntryScreen';
import { EditEntryScreen } from '../../screens/entry/EditEntryScreen';
import { FailedEntriesScreen } from '../../screens/entry/FailedEntriesScreen';

export const ENTRY_ROUTES = [
  // { profileId, type? }
  { name: 'AddEntry', component: AddEntryScreen, options: SLIDE_UP_OPTIONS },
  // { profileId, entry }
  { name: 'EditEntry', component: EditEntryScreen, options: SLIDE_UP_OPTIONS },
  // { profileId }
  { name: 'FailedEntries', component: FailedEntriesScreen },
];
