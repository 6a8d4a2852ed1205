import type { Driver } from './driver';

/** `captureState` saves the viewport, and the whole screen as well when its content scrolls. */
type Scenario = (driver: Driver, captureState: (name: string) => Promise<void>) => Promise<void>;

const FIXTURE_DIRECTORY = 'test/fixtures';

/** Each scenario starts from a fresh install. */
export const SCENARIOS: Record<string, Scenario> = {
  async onboarding({ t, page, pressControls }, captureState) {
    await captureState('privacy');
    await pressControls(t('onboarding.next'));
    await captureState('bristol');
    await pressControls(t('onboarding.next'), t('onboarding.accept'));
    await captureState('disclaimer');
    await pressControls(
      t('onboarding.continue'),
      t('today.contextAction'),
      t('factors.sleepHours'),
    );
    await captureState('empty-day-context');
    await page.keyboard.press('Escape');
    await pressControls(t('common.close'));
    for (const tab of ['today', 'trends', 'coach'] as const) {
      await pressControls(t(`tabs.${tab}`));
      await captureState(`empty-${tab}`);
    }
    await pressControls(t('tabs.settings'));
    for (const screen of ['reminders', 'personalInputs', 'report'] as const) {
      await pressControls(t(`${screen}.title`));
      await captureState(`empty-${screen}`);
      await pressControls(t('common.back'));
    }
  },

  async logging({ t, pressControls, runPanelActions, typeText }, captureState) {
    await runPanelActions('Six months');
    await captureState('today');
    await pressControls(t('today.logType', { type: 4, name: '' }), t('symptoms.bloating'));
    await captureState('entry');
    await pressControls(t('entry.dateAndTime'), t('time.nextDay'));
    await captureState('future-time');
    await pressControls(t('time.previousDay'), `${t('time.time')},`);
    await captureState('time-picker');
    await pressControls(t('common.done'), `${t('time.date')},`);
    await captureState('date-picker');
    await pressControls(t('common.close'));
    await runPanelActions('Fail next write');
    await pressControls(t('common.save'));
    await captureState('save-failed');
    await pressControls(t('common.close'));
    await captureState('discard');
    await pressControls(t('discard.cancel'), t('symptoms.blackTarry'), t('common.save'));
    await captureState('safety-sheet');
    await pressControls(t('safety.readGuidance'));
    await captureState('safety');
    await pressControls(t('common.close'), t('today.contextAction'));
    await captureState('day-context');
    await typeText(t('factors.exerciseMin'), '700');
    await pressControls(t('factors.stress'));
    await captureState('day-context-dropdown');
  },

  async trends({ t, page, pressControls, runPanelActions }, captureState) {
    await runPanelActions('Six months');
    await pressControls(t('history.title'), t('time.previousMonth'));
    await captureState('history-month');
    await pressControls(t('history.year'));
    await captureState('history-year');
    await pressControls(t('common.back'), t('tabs.trends'));
    for (const count of [30, 7, 90]) {
      await pressControls(t('units.days', { count }));
      await captureState(`${count}-days`);
    }
    await page.getByTestId('daily-chart-plot').click();
    await captureState('selected-day');
    await pressControls(t('trends.report'));
    await captureState('report');
  },

  async guidance({ t, page, pressControls, runPanelActions }, captureState) {
    await runPanelActions('Symptomatic week');
    await captureState('today-banner');
    await pressControls(t('tabs.coach'));
    await captureState('coach');
    await pressControls(t('coach.dismiss'), t('coach.showHidden'));
    await captureState('coach-hidden');
    await pressControls(t('tabs.guides'));
    await captureState('guides');
    for (const guideLink of await page.getByRole('button', { name: /\d\smin$/ }).all()) {
      await guideLink.click();
      await captureState('guide');
      await pressControls(t('common.back'));
    }
  },

  async settings({ t, pressControls, runPanelActions }, captureState) {
    await runPanelActions('Six months', 'Grant permission');
    await pressControls(t('tabs.settings'));
    await captureState('overview');
    for (const screen of ['deleteAll', 'privacy', 'disclaimer', 'reminders'] as const) {
      await pressControls(t(`${screen}.title`));
      await captureState(screen);
      await pressControls(t('common.back'));
    }
    await pressControls(t('personalInputs.title'), t('personalInputs.suggestions.coffee.name'));
    await captureState('input-form');
    await pressControls(t('personalInputs.delete'));
    await captureState('input-delete');
    await pressControls(t('common.cancel'), t('personalInputs.archive'));
    await captureState('input-archived');
    await pressControls(t('common.back'), t('tabs.today'));
    await runPanelActions('Block permission');
    await pressControls(t('tabs.settings'), t('reminders.title'));
    await captureState('reminders-blocked');
    await pressControls('20:30');
    await captureState('reminder-form');
    await pressControls(t('common.close'), t('common.back'), t('appLock.title'), t('tabs.today'));
    await runPanelActions('Reject authentication', 'Relaunch app');
    await captureState('locked');
  },

  async files({ t, pressControls, chooseFile, runPanelActions }, captureState) {
    await runPanelActions('Empty diary');
    await pressControls(t('tabs.settings'), t('backup.title'));
    await captureState('overview');
    await pressControls(t('csvImport.title'));
    await chooseFile(`${FIXTURE_DIRECTORY}/backup-v1.json`);
    await captureState('import-invalid');
    await pressControls(t('common.back'), t('csvImport.title'));
    await chooseFile(`${FIXTURE_DIRECTORY}/csv/spreadsheet-ambiguous.csv`);
    await captureState('import-date-order');
    await pressControls(t('common.back'), t('csvImport.title'));
    await chooseFile(`${FIXTURE_DIRECTORY}/csv/poopify.csv`);
    await captureState('import-preview');
    await pressControls(t('csvImport.confirm', { count: 7 }));
    await captureState('import-done');
    await pressControls(t('common.done'), t('restore.title'));
    await chooseFile(`${FIXTURE_DIRECTORY}/csv/poopify.csv`);
    await captureState('restore-failed');
    await chooseFile(`${FIXTURE_DIRECTORY}/backup-v1.json`);
    await captureState('restore-preview');
    await runPanelActions('Add latency');
    await pressControls(t('restore.confirm'));
    await captureState('restore-progress');
  },

  async limits({ t, pressControls, runPanelActions }, captureState) {
    await runPanelActions('Every limit');
    await captureState('today');
    await pressControls(t('history.title'), t('time.previousMonth'));
    await captureState('history');
    await pressControls(t('common.back'), t('today.contextAction'));
    await captureState('day-context');
    await pressControls(t('common.close'), t('tabs.trends'), t('units.days', { count: 90 }));
    await captureState('trends');
    await pressControls(t('tabs.settings'), t('reminders.title'));
    await captureState('reminders');
    await pressControls(t('common.back'), t('personalInputs.title'));
    await captureState('personal-inputs');
  },

  async failures({ t, page, pressControls, runPanelActions }, captureState) {
    await runPanelActions('Empty diary');
    await page.goto(new URL('/missing', page.url()).href);
    await page.getByText(t('notFound.title')).waitFor();
    await captureState('not-found');
    await pressControls(t('notFound.action'), t('day.markNoMovement'));
    await captureState('no-movement');
    await runPanelActions('Fail reads');
    await pressControls(t('tabs.trends'));
    await captureState('read-failed');
    await runPanelActions('Relaunch app');
    await captureState('database');
    await runPanelActions('Newer database');
    await captureState('newer-database');
    await runPanelActions('Remove faults', 'Add latency', 'Relaunch app');
    await captureState('loading');
  },
};
