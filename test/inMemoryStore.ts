import { compareStrings } from '@/domain/collections';
import { isInRange } from '@/domain/dates';
import { getEntryDate, sortEntries } from '@/domain/entries';
import { SETTINGS_KEY, type Store, type Transaction } from '@/services/store/Store';
import { createTaskQueue } from '@/utils/taskQueue';

import { buildSnapshot } from './builders';

function getKey(record) {
  return record.id ?? record.date ?? record.ruleId ?? SETTINGS_KEY;
}

function getDate(record) {
  return record.date ?? record.dayContextDate ?? getEntryDate(record);
}

function matchesFilter(record, { range, where }) {
  if (range && !isInRange(getDate(record), range)) return false;
  return !where || (record[where.field] === where.value) === (where.operator === '=');
}

export function createInMemoryStore(): Store {
  const enqueueTask = createTaskQueue();
  // Writes replace `tables` and never mutate it, so a rollback only restores the reference.
  let tables = buildSnapshot();

  function hasReferencedRecords(value) {
    return (
      tables.dayContexts.some(({ date }) => date === value.dayContextDate) &&
      tables.personalInputs.some(({ id }) => id === value.personalInputId)
    );
  }

  function omitKey(collection, key) {
    return tables[collection].filter((record) => getKey(record) !== key);
  }

  const access: Transaction = {
    async get(collection, key) {
      return tables[collection].find((record) => getKey(record) === key) ?? null;
    },
    async list(collection, query = {}) {
      const records = tables[collection].filter((record) => matchesFilter(record, query));
      const ascending =
        collection === 'entries'
          ? sortEntries(records)
          : records.sort((a, b) => compareStrings(getKey(a), getKey(b)));
      return (query.order === 'descending' ? ascending.reverse() : ascending).slice(0, query.limit);
    },
    async count(collection, filter) {
      return (await access.list(collection, filter)).length;
    },
    async put(collection, record) {
      if (collection === 'personalInputValues' && !hasReferencedRecords(record)) {
        throw new Error(`FOREIGN KEY constraint failed for ${getKey(record)}`);
      }
      tables = { ...tables, [collection]: [...omitKey(collection, getKey(record)), record] };
    },
    async putMany(collection, records, onBatchWritten) {
      for (const record of records) {
        await access.put(collection, record);
        onBatchWritten?.(1);
      }
    },
    async delete(collection, key) {
      tables = { ...tables, [collection]: omitKey(collection, key) };
      tables = {
        ...tables,
        personalInputValues: tables.personalInputValues.filter(hasReferencedRecords),
      };
    },
  };

  function runTransaction(task) {
    return enqueueTask(async () => {
      const previousTables = tables;
      try {
        return await task(access);
      } catch (error) {
        tables = previousTables;
        throw error;
      }
    });
  }

  return {
    get: (...parameters) => runTransaction(() => access.get(...parameters)),
    list: (...parameters) => runTransaction(() => access.list(...parameters)),
    count: (...parameters) => runTransaction(() => access.count(...parameters)),
    put: (...parameters) => runTransaction(() => access.put(...parameters)),
    delete: (...parameters) => runTransaction(() => access.delete(...parameters)),
    runTransaction,
    clear: () =>
      runTransaction(async () => {
        tables = buildSnapshot();
      }),
  };
}
