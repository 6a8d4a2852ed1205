import {
  buildDayContext,
  buildEntry,
  buildPersonalInput,
  buildSnapshot,
  TODAY,
} from '@test/builders';

import { createPersonalInputValue } from '../personalInputs';
import { serializeDaysCsv, serializeEntriesCsv } from './serializeCsv';

test('writes entries with a byte order mark, CRLF and quoted cells', () => {
  const entry = buildEntry({ urgency: 'mild', symptoms: ['gas', 'fever'], note: 'Råg, "ägg"\nöl' });
  expect(serializeEntriesCsv([entry], 'en')).toBe(
    '\uFEFFDate,Time,UTC offset,Bristol type,Urgency,Straining,Symptoms,Note\r\n' +
      '2027-01-08,14:20:00,UTC+01:00,4,Mild,No,"Gas, Fever","Råg, ""ägg""\nöl"',
  );
});

test.each(['=1+1', '+1', '-1', '@A1', '=1+1\nsecond line'])('keeps the note %j as text', (note) => {
  expect(serializeEntriesCsv([buildEntry({ note })], 'en')).toContain(`,"'${note}"`);
});

test('writes Swedish days with semicolons, decimal commas and empty unrecorded cells', () => {
  const dataset = buildSnapshot({
    dayContexts: [
      buildDayContext({ waterGlasses: 5, fibreMeals: 0, sleepHours: 7.5, noMovement: true }),
    ],
    personalInputs: [buildPersonalInput({ id: 'coffee', name: '=Kaffe', unit: 'koppar' })],
    personalInputValues: [createPersonalInputValue(TODAY, 'coffee', 2)],
  });
  const [header, row] = serializeDaysCsv(dataset, { language: 'sv', waterUnit: 'ml' }).split(
    '\r\n',
  );
  expect(header).toMatch(/Datum;Vatten \(ml\);.*;"'=Kaffe \(koppar\)"$/);
  expect(row).toBe('2027-01-08;1250;0;7,5;;;;Ja;;;2');
});
