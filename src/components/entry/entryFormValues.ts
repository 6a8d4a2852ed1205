import type { BristolType } from '@/domain/bristol';
import type { EntryDraft } from '@/domain/records';

/** `id` is set when the form edits a stored entry. */
export type EntryFormValues = Omit<EntryDraft, 'bristolType'> & {
  id?: string;
  bristolType: BristolType | null;
};
