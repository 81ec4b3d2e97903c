import { CLOCK_OFFSET_KEY } from '../storage/keys';

/** The phone's clock, corrected by its last known difference from the server's. */
export class ServerClock {
  constructor(storage, getPhoneTimeMs) {
    this.storage = storage;
    this.getPhoneTimeMs = getPhoneTimeMs;
    this.offsetMs = 0;
  }

  async loadOffset() {
    this.offsetMs = (await this.storage.readValue(CLOCK_OFFSET_KEY)) ?? 0;
  }

  getServerTimeMs() {
    return this.getPhoneTimeMs() + this.offsetMs;
  }

  async applyServerTime(serverTime) {
    this.offsetMs = Date.parse(serverTime) - this.getPhoneTimeMs();
    await this.storage.writeValue(CLOCK_OFFSET_KEY, this.offsetMs);
  }
}
