import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/dates';
import { createTranslator } from '@/locales/translator';
import { loadSettings } from '@/operations/settings';
import { writeSnapshot } from '@/operations/writeSnapshot';
import type { Services } from '@/services/Services';
import { NewerDatabaseError } from '@/services/store/migrations/migrateDatabase';

import type { BrowserFakes, DevEnvironment } from '../createDevEnvironment';
import { DEMO_DIARIES, type DemoDiaryName } from '../demo/demoDiaries';

export type PanelAction = { label: string; run: () => unknown; requiresRelaunch?: boolean };
type PanelSection = { title: string; actions: PanelAction[] };

async function loadDemoDiary(services: Services, name: DemoDiaryName): Promise<void> {
  const now = services.clock.getNow();
  const settings = {
    ...(await loadSettings(services)),
    onboardingDone: true,
    disclaimerAcceptedAt: now,
  };
  const diary = DEMO_DIARIES[name]({ now, t: createTranslator(settings.language) });
  await services.store.clear();
  await services.store.runTransaction((transaction) =>
    writeSnapshot(transaction, { ...diary, settings: [settings] }),
  );
}

export function listPanelSections({ services, browserFakes }: DevEnvironment): PanelSection[] {
  const { clock, store } = services;
  return [
    {
      title: 'Demo diaries (replace all data)',
      actions: (Object.keys(DEMO_DIARIES) as DemoDiaryName[]).map((name) => ({
        label: name,
        run: () => loadDemoDiary(services, name),
        requiresRelaunch: true,
      })),
    },
    {
      title: `Clock: ${clock.getNow()}`,
      actions: [
        { label: '+2 minutes', run: () => clock.addOffset(2 * MS_PER_MINUTE) },
        { label: '+1 hour', run: () => clock.addOffset(MS_PER_HOUR) },
        { label: '+1 day', run: () => clock.addOffset(MS_PER_DAY) },
        { label: '-1 day', run: () => clock.addOffset(-MS_PER_DAY) },
        { label: 'Reset clock', run: () => clock.resetOffset() },
      ],
    },
    {
      title: 'Store',
      actions: [
        { label: 'Fail next write', run: () => store.failNextWrite() },
        { label: 'Fail reads', run: () => store.setReadError(new Error('Injected read failure')) },
        {
          label: 'Newer database',
          run: () => store.setReadError(new NewerDatabaseError(99)),
          requiresRelaunch: true,
        },
        { label: 'Add latency', run: () => store.setLatency(3000) },
        {
          label: 'Remove faults',
          run: () => {
            store.setReadError(null);
            store.setLatency(0);
          },
        },
        { label: 'Relaunch app', run: () => undefined, requiresRelaunch: true },
      ],
    },
    ...(browserFakes ? listFakeSections(browserFakes) : []),
  ];
}

function listFakeSections({ notifications, authenticator }: BrowserFakes): PanelSection[] {
  const { permission, scheduled, delivered } = notifications;
  return [
    {
      title: `Notification permission: ${permission}`,
      actions: [
        {
          label: 'Grant permission',
          run: () => (notifications.permission = 'granted'),
          requiresRelaunch: true,
        },
        {
          label: 'Block permission',
          run: () => (notifications.permission = 'blocked'),
          requiresRelaunch: true,
        },
        {
          label: 'Refuse prompt (iOS)',
          run: () => (notifications.permissionAfterPrompt = 'blocked'),
        },
        {
          label: 'Refuse prompt (Android)',
          run: () => (notifications.permissionAfterPrompt = 'requestable'),
        },
      ],
    },
    {
      title: `Scheduled: ${scheduled.size}. Delivered: ${delivered.at(-1)?.title ?? 'none'}`,
      actions: [
        {
          label: 'Fire notification',
          run: () => delivered.push(...[...scheduled.values()].slice(0, 1)),
        },
        { label: 'Tap notification', run: () => notifications.tapNotification() },
      ],
    },
    {
      title: `Authentication: ${authenticator.result}`,
      actions: [
        { label: 'Accept authentication', run: () => (authenticator.result = 'success') },
        { label: 'Reject authentication', run: () => (authenticator.result = 'failure') },
        { label: 'Remove passcode', run: () => (authenticator.result = 'unavailable') },
      ],
    },
  ];
}
