import { createI18n } from './i18n';
import { getProfileTextOptions } from './profileTextOptions';

const { t } = createI18n('en');

test.each([
  ['addresses an owner who is the patient', 'owner', false, 'Share your log'],
  ['names the patient to a guardian', 'owner', true, 'Share Mia’s log'],
  ['names an adult patient to their caregiver', 'editor', false, 'Share Mia’s log'],
])('%s', (_title, accessRole, isGuardian, expectedText) => {
  const options = getProfileTextOptions({ name: 'Mia', accessRole, isGuardian });

  expect(t('profiles.invite.subtitle', options)).toBe(expectedText);
});
