import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../mobile/domain/time';
import {
  confirmDialog,
  getButton,
  getText,
  getTextbox,
  openTab,
  pickDateTime,
} from '../support/actions';
import { API_URL } from '../support/environment';
import { expect, t, test } from '../support/fixtures';
import {
  createDoctor,
  createLecture,
  FAILING_VIDEO_URL,
  openCompose,
  openLearnAsPatient,
  selectHeaderTab,
} from '../support/learnActions';

test('a patient reads the article that a doctor publishes', async ({ page, openDevice }) => {
  const title = `Sleepovers ${randomUUID()}`;
  await openCompose(page, await createDoctor());
  await getButton(page, t('learn.articleEditor.new')).click();
  await getTextbox(page, t('learn.compose.titleField')).fill(title);
  await getTextbox(page, t('learn.articleEditor.summary')).fill('A night away.');
  await getTextbox(page, t('learn.articleEditor.body')).fill('## What to pack\n\nBring juice.');
  await getButton(page, t('learn.articleEditor.publish')).click();
  await expect(getButton(page, title)).toBeVisible();
  await expect(getButton(page, t('learn.articleEditor.new'))).toBeVisible();

  const patientPage = await openDevice();
  await openLearnAsPatient(patientPage);
  await getButton(patientPage, title).click();

  await expect(patientPage.getByRole('heading', { name: 'What to pack' })).toBeVisible();
});

test('a draft survives closing the editor', async ({ page }) => {
  await openCompose(page, await createDoctor());
  await getButton(page, t('learn.articleEditor.new')).click();
  await getTextbox(page, t('learn.articleEditor.body')).fill('Unfinished');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('learn.articleEditor.continueDraft')).click();

  await expect(getTextbox(page, t('learn.articleEditor.body'))).toHaveValue('Unfinished');
});

test('an opened article is readable after a restart without the server', async ({ page }) => {
  await openLearnAsPatient(page);
  await getButton(page, 'Spotting and treating a low').click();
  await expect(page.getByRole('heading', { name: 'Afterwards' })).toBeVisible();
  await getButton(page, t('common.back')).click();

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await openTab(page, 'Learn');
  await getButton(page, 'Spotting and treating a low').click();

  await expect(page.getByRole('heading', { name: 'Afterwards' })).toBeVisible();
});

test('the live demo lecture plays', async ({ page }) => {
  await openLearnAsPatient(page);

  await getText(page, 'Counting carbs at the family table').click();

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test('a scheduled lecture counts down', async ({ page }) => {
  const startAt = new Date(Date.now() + 30 * DAY_MS).toISOString().slice(0, 16);
  await openCompose(page, await createDoctor());
  await selectHeaderTab(page, t('learn.sections.lectures'));
  await getButton(page, t('learn.lectureEditor.new')).click();
  await getTextbox(page, t('learn.compose.titleField')).fill('Exam season');
  await getTextbox(page, t('learn.lectureEditor.streamUrl')).fill(FAILING_VIDEO_URL);
  await getButton(page, t('learn.lectureEditor.chooseStart')).click();
  await pickDateTime(page, startAt);

  await getButton(page, t('learn.lectureEditor.schedule')).click();
  await getText(page, 'Exam season').click();

  await expect(page.getByText(/^Starts in \d+ days/)).toBeVisible();
});

test('a host ends a lecture and adds its replay', async ({ page }) => {
  const doctor = await createDoctor();
  await createLecture(doctor, { title: 'Questions and answers' });
  await openCompose(page, doctor);
  await selectHeaderTab(page, t('learn.sections.lectures'));
  await getText(page, 'Questions and answers').click();

  await getButton(page, t('learn.endLecture.label')).click();
  await confirmDialog(page, t('learn.endLecture.label'));
  await getButton(page, t('learn.lectureEditor.addReplay')).click();
  await getTextbox(page, t('learn.lectureEditor.replayUrl')).fill(FAILING_VIDEO_URL);
  await getButton(page, t('common.save')).click();

  await expect(getText(page, t('learn.lectures.states.replay'))).toBeVisible();
});
