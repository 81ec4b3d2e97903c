export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

// A hyphenated list of dark, chinese and narrow; see scripts/screenshots.mjs.
export const SCREENSHOT_OPTIONS = process.env.SCREENSHOT_OPTIONS ?? '';
export const LANGUAGE = SCREENSHOT_OPTIONS.includes('chinese') ? 'zh-CN' : 'en';

// Tests run in the time zone where it is now mid-afternoon, so that none of them crosses midnight.
// Workers inherit the variable, and so agree with the server.
process.env.E2E_UTC_OFFSET_HOURS ??= String(14 - new Date().getUTCHours());
const utcOffsetHours = Number(process.env.E2E_UTC_OFFSET_HOURS);
export const UTC_OFFSET_MINUTES = utcOffsetHours * 60;
// The sign in an Etc/GMT name is inverted.
export const TIME_ZONE = `Etc/GMT${utcOffsetHours > 0 ? '-' : '+'}${Math.abs(utcOffsetHours)}`;
