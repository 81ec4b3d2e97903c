import { expect } from './fixtures';
import { en } from '../../mobile/locales/en';

const CONTROL_SELECTOR = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider']
  .map((role) => `[role="${role}"]`)
  .concat('button', 'input', 'textarea')
  .join(',');

// Matches a key such as `home.title`, which i18next shows for a missing text, or a raw placeholder.
const KEY_PREFIXES = [...Object.keys(en), 'errors'].join('|');
const UNTRANSLATED_PATTERN = new RegExp(`(^|\\s)(${KEY_PREFIXES})\\.[a-z]|\\{\\{|\\$t\\(`);

/** Runs in the page. Describes the screen in front; covered screens stay in the page, hidden. */
function inspectScreen(controlSelector) {
  const elements = [...document.body.querySelectorAll('*')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );
  const getOwnText = (element) =>
    [...element.childNodes]
      .filter((node) => node.nodeType === node.TEXT_NODE)
      .map((node) => node.data)
      .join('');
  // An icon is a private-use character, which is neither a letter nor a digit.
  const hasName = (element) => /[\p{L}\p{N}]/u.test(element.ariaLabel ?? element.textContent);
  const isInHorizontalScroller = (element) =>
    Boolean(element) &&
    (['auto', 'scroll'].includes(window.getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement));
  const exceedsViewport = (element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element);
  };

  const controls = elements.filter((element) => element.matches(controlSelector));
  const textElements = elements.filter(getOwnText);
  return {
    unnamedControls: controls
      .filter((control) => !hasName(control))
      .map((control) => control.cloneNode().outerHTML),
    texts: [...textElements.map(getOwnText), ...elements.map((element) => element.ariaLabel ?? '')],
    overflowingTexts: [...controls, ...textElements]
      .filter(exceedsViewport)
      .map((element) => element.ariaLabel ?? element.textContent),
  };
}

/** Reports unnamed controls, untranslated texts and horizontal overflow without ending the test. */
export async function auditScreen(page, screenName) {
  const screen = await page.evaluate(inspectScreen, CONTROL_SELECTOR);
  const untranslatedTexts = screen.texts.filter((text) => UNTRANSLATED_PATTERN.test(text));
  expect.soft(screen.unnamedControls, `${screenName}: controls without a name`).toEqual([]);
  expect.soft(untranslatedTexts, `${screenName}: untranslated texts`).toEqual([]);
  expect.soft(screen.overflowingTexts, `${screenName}: horizontal overflow`).toEqual([]);
}
