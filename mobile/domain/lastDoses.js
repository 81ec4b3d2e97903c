import { compareEntryTimes } from './entries';

/** Returns the newest insulin entry of each kind, newest first. */
export function listLastDoses(entries) {
  const doses = entries
    .filter((entry) => entry.type === 'insulin')
    .sort(compareEntryTimes)
    .reverse();
  return doses.filter(
    (dose) => dose === doses.find(({ insulinKind }) => insulinKind === dose.insulinKind),
  );
}
