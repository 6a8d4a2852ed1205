import type { Driver } from './driver';

/** `capture` saves the viewport, and the whole screen as well when its content scrolls. */
type Scenario = (driver: Driver, capture: (name: string) => Promise<void>) => Promise<void>;

const FIXTURE_DIRECTORY = 'test/fixtures';

/** Each scenario starts from a fresh install. */
export const SCENARIOS: Record<string, Scenario> = {
  async onboarding({ t, page, press }, capture) {
    await capture('privacy');
    await press(t('onboarding.next'));
    await capture('bristol');
    await press(t('onboarding.next'), t('onboarding.accept'));
    await capture('disclaimer');
    await press(t('onboarding.continue'), t('today.contextAction'), t('factors.sleepHours'));
    await capture('empty-day-context');
    await page.keyboard.press('Escape');
    await press(t('common.close'));
    for (const tab of ['today', 'trends', 'coach'] as const) {
      await press(t(`tabs.${tab}`));
      await capture(`empty-${tab}`);
    }
    await press(t('tabs.settings'));
    for (const screen of ['reminders', 'personalInputs', 'report'] as const) {
      await press(t(`${screen}.title`));
      await capture(`empty-${screen}`);
      await press(t('common.back'));
    }
  },

  async logging({ t, press, runPanelActions, typeText }, capture) {
    await runPanelActions('Six months');
    await capture('today');
    await press(t('today.logType', { type: 4, name: '' }), t('symptoms.bloating'));
    await capture('entry');
    await press(t('entry.dateAndTime'), t('time.nextDay'));
    await capture('future-time');
    await press(t('time.previousDay'), `${t('time.time')},`);
    await capture('time-picker');
    await press(t('common.done'), `${t('time.date')},`);
    await capture('date-picker');
    await press(t('common.close'));
    await runPanelActions('Fail next write');
    await press(t('common.save'));
    await capture('save-failed');
    await press(t('common.close'));
    await capture('discard');
    await press(t('discard.cancel'), t('symptoms.blackTarry'), t('common.save'));
    await capture('safety-sheet');
    await press(t('safety.readGuidance'));
    await capture('safety');
    await press(t('common.close'), t('today.contextAction'));
    await capture('day-context');
    await typeText(t('factors.exerciseMin'), '700');
    await press(t('factors.stress'));
    await capture('day-context-dropdown');
  },

  async trends({ t, page, press, runPanelActions }, capture) {
    await runPanelActions('Six months');
    await press(t('history.title'), t('time.previousMonth'));
    await capture('history-month');
    await press(t('history.year'));
    await capture('history-year');
    await press(t('common.back'), t('tabs.trends'));
    for (const count of [30, 7, 90]) {
      await press(t('units.days', { count }));
      await capture(`${count}-days`);
    }
    await page.getByTestId('daily-chart-plot').click();
    await capture('selected-day');
    await press(t('trends.report'));
    await capture('report');
  },

  async guidance({ t, page, press, runPanelActions }, capture) {
    await runPanelActions('Symptomatic week');
    await capture('today-banner');
    await press(t('tabs.coach'));
    await capture('coach');
    await press(t('coach.dismiss'), t('coach.showHidden'));
    await capture('coach-hidden');
    await press(t('tabs.guides'));
    await capture('guides');
    for (const guideLink of await page.getByRole('button', { name: /\d\smin$/ }).all()) {
      await guideLink.click();
      await capture('guide');
      await press(t('common.back'));
    }
  },

  async settings({ t, press, runPanelActions }, capture) {
    await runPanelActions('Six months', 'Grant permission');
    await press(t('tabs.settings'));
    await capture('overview');
    for (const screen of ['deleteAll', 'privacy', 'disclaimer', 'reminders'] as const) {
      await press(t(`${screen}.title`));
      await capture(screen);
      await press(t('common.back'));
    }
    await press(t('personalInputs.title'), t('personalInputs.suggestions.coffee.name'));
    await capture('input-form');
    await press(t('personalInputs.delete'));
    await capture('input-delete');
    await press(t('common.cancel'), t('personalInputs.archive'));
    await capture('input-archived');
    await press(t('common.back'), t('tabs.today'));
    await runPanelActions('Block permission');
    await press(t('tabs.settings'), t('reminders.title'));
    await capture('reminders-blocked');
    await press('20:30');
    await capture('reminder-form');
    await press(t('common.close'), t('common.back'), t('appLock.title'), t('tabs.today'));
    await runPanelActions('Reject authentication', 'Relaunch app');
    await capture('locked');
  },

  async files({ t, press, chooseFile, runPanelActions }, capture) {
    await runPanelActions('Empty diary');
    await press(t('tabs.settings'), t('backup.title'));
    await capture('overview');
    await press(t('csvImport.title'));
    await chooseFile(`${FIXTURE_DIRECTORY}/backup-v1.json`);
    await capture('import-invalid');
    await press(t('common.back'), t('csvImport.title'));
    await chooseFile(`${FIXTURE_DIRECTORY}/csv/spreadsheet-ambiguous.csv`);
    await capture('import-date-order');
    await press(t('common.back'), t('csvImport.title'));
    await chooseFile(`${FIXTURE_DIRECTORY}/csv/poopify.csv`);
    await capture('import-preview');
    await press(t('csvImport.confirm', { count: 7 }));
    await capture('import-done');
    await press(t('common.done'), t('restore.title'));
    await chooseFile(`${FIXTURE_DIRECTORY}/csv/poopify.csv`);
    await capture('restore-failed');
    await chooseFile(`${FIXTURE_DIRECTORY}/backup-v1.json`);
    await capture('restore-preview');
    await runPanelActions('Add latency');
    await press(t('restore.confirm'));
    await capture('restore-progress');
  },

  async limits({ t, press, runPanelActions }, capture) {
    await runPanelActions('Every limit');
    await capture('today');
    await press(t('history.title'), t('time.previousMonth'));
    await capture('history');
    await press(t('common.back'), t('today.contextAction'));
    await capture('day-context');
    await press(t('common.close'), t('tabs.trends'), t('units.days', { count: 90 }));
    await capture('trends');
    await press(t('tabs.settings'), t('reminders.title'));
    await capture('reminders');
    await press(t('common.back'), t('personalInputs.title'));
    await capture('personal-inputs');
  },

  async failures({ t, page, press, runPanelActions }, capture) {
    await runPanelActions('Empty diary');
    await page.goto(new URL('/missing', page.url()).href);
    await page.getByText(t('notFound.title')).waitFor();
    await capture('not-found');
    await press(t('notFound.action'), t('day.markNoMovement'));
    await capture('no-movement');
    await runPanelActions('Fail reads');
    await press(t('tabs.trends'));
    await capture('read-failed');
    await runPanelActions('Relaunch app');
    await capture('database');
    await runPanelActions('Newer database');
    await capture('newer-database');
    await runPanelActions('Remove faults', 'Add latency', 'Relaunch app');
    await capture('loading');
  },
};
