import {
  confirmDialog,
  getButton,
  getRadio,
  getText,
  getTextbox,
  refuseRequests,
  saveScreenshot,
  stallRequests,
} from '../support/actions';
import { expect, t, test } from '../support/fixtures';
import {
  createDoctor,
  createLecture,
  openCompose,
  openLearnAsPatient,
  selectHeaderTab,
} from '../support/learnActions';

const ARTICLE_BODY =
  '## What to pack\n\n- Juice and **glucose tablets**\n- A spare _charged_ phone\n\n> Agree on a bedtime check.\n\nSee [the checklist](https://example.com/list).\n\n![A packed bag](https://example.com/bag.png)';

async function saveWhenShown(page, text, name) {
  await expect(getText(page, text).first()).toBeVisible();
  await saveScreenshot(page, `learn-${name}`);
}

async function saveAfterScroll(page, distance, name) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
  await saveScreenshot(page, `learn-${name}`);
}

test('articles', async ({ page }) => {
  await openLearnAsPatient(page, { communityTag: 'newlyDiagnosed' });
  await saveWhenShown(page, t('learn.series.title'), 'articles');
  await saveAfterScroll(page, 480, 'articles-latest');
  await saveAfterScroll(page, 620, 'articles-more');
  await getRadio(page, t('learn.topics.justDiagnosed')).click();
  await expect(getText(page, t('learn.series.title'))).toBeHidden();
  await getButton(page, /first week|第一周/).click();
  await saveWhenShown(page, t('common.referenceOnly'), 'article');
  await saveAfterScroll(page, 700, 'article-end');
  await getButton(page, t('common.back')).click();
  await page.getByRole('searchbox').fill('zebra');
  await saveWhenShown(page, t('learn.articles.noMatch.title'), 'no-match');
  await getButton(page, t('common.clearSearch')).click();
  await page.context().setOffline(true);
  await saveWhenShown(page, t('learn.articles.savedOnly'), 'offline');
});

test('articles loading and failing', async ({ page }) => {
  await stallRequests(page, '/articles');
  await openLearnAsPatient(page);
  await saveScreenshot(page, 'learn-loading');
  await refuseRequests(page, '/articles', { status: 503, code: 'server_error' });
  await getRadio(page, t('learn.topics.justDiagnosed')).click();
  await saveWhenShown(page, t('common.loadFailed'), 'error');
});

test('lectures', async ({ page }) => {
  await openLearnAsPatient(page);
  await selectHeaderTab(page, t('learn.sections.lectures'));
  await saveWhenShown(page, t('learn.lectures.states.live'), 'week');
  await getText(page, 'Counting carbs at the family table').click();
  await saveWhenShown(page, t('learn.lectures.host'), 'lecture-live');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('learn.week.later')).click();
  await getText(page, '青春期与血糖').click();
  await getButton(page, t('learn.reminder.add')).click();
  await saveWhenShown(page, t('learn.countdown.hint'), 'lecture-countdown');
});

test('writing an article', async ({ page }) => {
  await openCompose(page, await createDoctor());
  await saveWhenShown(page, t('learn.compose.noArticlesTitle'), 'compose-empty');
  await getButton(page, t('learn.articleEditor.new')).click();
  await getTextbox(page, t('learn.compose.titleField')).fill('A first sleepover');
  await getTextbox(page, t('learn.articleEditor.summary')).fill('A night away, planned well.');
  await getTextbox(page, t('learn.articleEditor.body')).fill(ARTICLE_BODY);
  await saveWhenShown(page, t('learn.articleEditor.draftSaved'), 'compose-article');
  await getRadio(page, `${t('learn.articleEditor.cover')} 3`).click();
  await saveScreenshot(page, 'learn-compose-cover');
  await selectHeaderTab(page, t('learn.articleEditor.preview'));
  await saveScreenshot(page, 'learn-compose-preview');
});

test('hosting a lecture', async ({ page }) => {
  const doctor = await createDoctor();
  await createLecture(doctor, { title: 'Your questions on pumps' });
  await openCompose(page, doctor);
  await selectHeaderTab(page, t('learn.sections.lectures'));
  await getText(page, 'Your questions on pumps').click();
  await saveWhenShown(page, t('learn.video.failedTitle'), 'lecture-failed');
  await getButton(page, t('learn.endLecture.label')).click();
  await confirmDialog(page, t('learn.endLecture.label'));
  await saveWhenShown(page, t('learn.lectures.noReplayTitle'), 'lecture-no-replay');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('learn.lectureEditor.new')).click();
  await getButton(page, t('learn.lectureEditor.schedule')).click();
  await saveWhenShown(page, t('learn.lectureEditor.invalid.startAt'), 'compose-lecture');
});
