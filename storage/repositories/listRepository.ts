import { safeParse } from 'valibot';

import { getNumberedKey, LIST_KEY, listKeyIndices } from '@/storage/format/keys';
import { listPageSchema, measurementSchema } from '@/storage/format/schemas';
import type { Persistence } from '@/storage/persistence';
import type { Measurement } from '@/types/measurement';

/** `id` is null for a record that failed validation. Such a record is written back unchanged. */
interface Entry {
  id: string | null;
  record: unknown;
}

interface Page {
  index: number;
  entries: Entry[];
}

/** The saved measurements, in pages of up to 1 MB. A page that cannot be read is never written. */
export interface ListRepository {
  /** Reads the newest page first, and calls `onPage` with each page's measurements. */
  readPages(keys: readonly string[], onPage: (measurements: Measurement[]) => void): Promise<void>;
  putRecord(measurement: Measurement): Promise<void>;
  removeRecord(id: string): Promise<void>;
}

export function createListRepository(persistence: Persistence): ListRepository {
  /** The readable pages, by ascending index. */
  const pages: Page[] = [];

  const findPagesWith = (id: string): Page[] =>
    pages.filter((page) => page.entries.some((entry) => entry.id === id));

  async function readPage(index: number): Promise<Measurement[]> {
    const key = getNumberedKey(LIST_KEY, index);
    const document = await persistence.readDocument(key, listPageSchema);
    const measurements: Measurement[] = [];
    const entries = document.measurements.map((record) => {
      const { success, output } = safeParse(measurementSchema, record);
      if (!success) {
        persistence.healthStore.setState({ hasUnreadableData: true });
        return { id: null, record };
      }
      measurements.push(output);
      return { id: output.id, record: output };
    });
    pages.unshift({ index, entries });
    return measurements;
  }

  async function writePageIfFits(page: Page, entries: Entry[]): Promise<boolean> {
    const key = getNumberedKey(LIST_KEY, page.index);
    const measurements = entries.map((entry) => entry.record);
    const isWritten = await persistence.writeDocumentIfFits(key, { measurements });
    if (isWritten) page.entries = entries;
    return isWritten;
  }

  async function appendEntry(entry: Entry): Promise<void> {
    const lastPage = pages.at(-1);
    if (lastPage && (await writePageIfFits(lastPage, [...lastPage.entries, entry]))) return;
    // The index comes from the store's keys, because `pages` lacks the unreadable pages.
    const index = (listKeyIndices(await persistence.listKeys(), LIST_KEY).at(-1) ?? -1) + 1;
    const document = { measurements: [entry.record] };
    await persistence.writeDocument(getNumberedKey(LIST_KEY, index), document);
    pages.push({ index, entries: [entry] });
  }

  async function removeFromPages(id: string, holdingPages: Page[]): Promise<void> {
    for (const page of holdingPages) {
      const otherEntries = page.entries.filter((entry) => entry.id !== id);
      await writePageIfFits(page, otherEntries);
    }
  }

  return {
    async readPages(keys, onPage) {
      const seenIds = new Set<string>();
      for (const index of listKeyIndices(keys, LIST_KEY).reverse()) {
        const measurements = (await persistence.tryRead(() => readPage(index))) ?? [];
        // A record that was moving between pages is on both, and the later page is current.
        onPage(measurements.filter(({ id }) => !seenIds.has(id)));
        for (const { id } of measurements) seenIds.add(id);
      }
    },
    async putRecord(measurement) {
      const newEntry = { id: measurement.id, record: measurement };
      const holdingPages = findPagesWith(measurement.id);
      const page = holdingPages.at(-1);
      if (page) {
        if (page.entries.some((entry) => entry.record === measurement)) return;
        const entries = page.entries.map((entry) => (entry.id === newEntry.id ? newEntry : entry));
        if (await writePageIfFits(page, entries)) return;
      }
      await appendEntry(newEntry);
      await removeFromPages(measurement.id, holdingPages);
    },
    removeRecord: (id) => removeFromPages(id, findPagesWith(id)),
  };
}
