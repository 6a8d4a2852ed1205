import { buildPersonalInput, buildPersonalInputs } from '@test/builders';
import { createTestServices } from '@test/services';

import { savePersonalInput } from './personalInputs';

test('rejects a name that differs only in case and surrounding spaces', async () => {
  const services = await createTestServices({
    personalInputs: [buildPersonalInput({ name: 'Öl', archived: true })],
  });
  await expect(
    savePersonalInput(services, buildPersonalInput({ name: ' öL ' })),
  ).rejects.toMatchObject({ code: 'duplicateInputName' });
});

test('rejects restoring an archived input when 20 are active', async () => {
  const archivedInput = buildPersonalInput({ archived: true });
  const services = await createTestServices({
    personalInputs: [archivedInput, ...buildPersonalInputs(20)],
  });
  await expect(
    savePersonalInput(services, { ...archivedInput, archived: false }),
  ).rejects.toMatchObject({ code: 'activeInputLimit' });
});

test('renames one of 20 active inputs', async () => {
  const personalInputs = buildPersonalInputs(20);
  const services = await createTestServices({ personalInputs });
  await savePersonalInput(services, { ...personalInputs[0], name: ' Tea ' });
  expect(await services.store.get('personalInputs', personalInputs[0].id)).toMatchObject({
    name: 'Tea',
  });
});
