import { getLogPrefix } from './keys';
import { splitIntoBatches } from '../domain/batches';

// About 400 KB a key.
const REFERENCES_PER_KEY = 5000;

// A reference holds the fields with which LogRepository finds an entry.
const encodeReference = (entry) => [
  entry.id,
  entry.time,
  entry.utcOffsetMinutes,
  entry.readingKind,
];
const decodeReference = ([id, time, utcOffsetMinutes, readingKind]) => ({
  id,
  time,
  utcOffsetMinutes,
  readingKind,
});

/** The files that this phone imported into one profile, and the entries that each one wrote. */
export class ImportHistory {
  constructor({ storage, userId, profileId }) {
    this.storage = storage;
    this.summaryPrefix = `${getLogPrefix(userId, profileId)}import:`;
    this.referencePrefix = `${getLogPrefix(userId, profileId)}importEntries:`;
  }

  /** Returns the summaries, newest first. */
  async listImports() {
    const summaries = await this.storage.readValues(
      await this.storage.listKeys(this.summaryPrefix),
    );
    // An import can be removed between listing the keys and reading them.
    return summaries
      .filter(Boolean)
      .sort((first, second) => Date.parse(second.importedAt) - Date.parse(first.importedAt));
  }

  /** `entryLists` maps a list's name to its entries. The summary is written last. */
  async addImport(summary, entryLists) {
    for (const [listName, entries] of Object.entries(entryLists)) {
      for (const [index, batch] of splitIntoBatches(entries, REFERENCES_PER_KEY).entries()) {
        const key = `${this.referencePrefix}${summary.id}:${listName}:${index}`;
        await this.storage.writeValue(key, batch.map(encodeReference));
      }
    }
    await this.writeSummary(summary);
  }

  writeSummary(summary) {
    return this.storage.writeValue(this.summaryPrefix + summary.id, summary);
  }

  readSummary(importId) {
    return this.storage.readValue(this.summaryPrefix + importId);
  }

  async listReferences(importId, listName) {
    const batches = [];
    for (const key of await this.storage.listKeys(
      `${this.referencePrefix}${importId}:${listName}:`,
    )) {
      batches.push((await this.storage.readValue(key)).map(decodeReference));
    }
    return batches.flat();
  }

  async removeImport(importId) {
    await this.storage.removeKeys([this.summaryPrefix + importId]);
    await this.storage.removeByPrefix(`${this.referencePrefix}${importId}:`);
  }
}
