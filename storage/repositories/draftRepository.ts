import { DRAFT_CHUNK_KEY_PREFIX, DRAFT_KEY_PREFIX, getNumberedKey } from '@/storage/format/keys';
import { packPoints, unpackPoints } from '@/storage/format/packedPoints';
import { draftChunkSchema, draftSchema } from '@/storage/format/schemas';
import type { Persistence } from '@/storage/persistence';
import type { Measurement, PathPoint } from '@/types/measurement';

const MAX_POINTS_PER_CHUNK = 5000;

export interface Draft {
  measurement: Measurement;
  points: readonly PathPoint[];
  /** False for a checkpoint of a walk or climb in progress. */
  isFinished: boolean;
}

interface ChunkLog {
  chunkCount: number;
  /** The points that replaying the chunks gives. */
  points: PathPoint[];
}

/**
 * A draft's points are an append-only log of chunks. Each chunk replaces the path from its
 * `firstSeq` on. The record that counts the chunks is written last, which commits them.
 */
export interface DraftRepository {
  readDraft(id: string): Promise<Draft>;
  writeDraft(draft: Draft): Promise<void>;
  removeDraft(id: string): Promise<void>;
}

const getChunkKey = (id: string, index: number): string =>
  getNumberedKey(DRAFT_CHUNK_KEY_PREFIX + id, index);

/** Paths change only at the end, so the search runs backwards and stops at the first match. */
function countSharedPoints(a: readonly PathPoint[], b: readonly PathPoint[]): number {
  let count = Math.min(a.length, b.length);
  while (count > 0 && a[count - 1] !== b[count - 1]) count--;
  return count;
}

export function createDraftRepository(persistence: Persistence): DraftRepository {
  const logs = new Map<string, ChunkLog>();

  async function appendChunks(id: string, log: ChunkLog, points: Draft['points']): Promise<void> {
    let firstSeq = countSharedPoints(log.points, points);
    const pendingPoints = points.slice(firstSeq);
    while (pendingPoints.length > 0 || firstSeq < log.points.length) {
      const chunk = pendingPoints.splice(0, MAX_POINTS_PER_CHUNK);
      const document = { firstSeq, points: packPoints(chunk) };
      await persistence.writeDocument(getChunkKey(id, log.chunkCount), document);
      log.chunkCount++;
      log.points.splice(firstSeq, Infinity, ...chunk);
      firstSeq += chunk.length;
    }
  }

  return {
    async readDraft(id) {
      const { measurement, chunkCount, isFinished } = await persistence.readDocument(
        DRAFT_KEY_PREFIX + id,
        draftSchema,
      );
      const points: PathPoint[] = [];
      for (let index = 0; index < chunkCount; index++) {
        const chunk = await persistence.readDocument(getChunkKey(id, index), draftChunkSchema);
        points.splice(chunk.firstSeq);
        unpackPoints(chunk.points, id, points);
      }
      logs.set(id, { chunkCount, points: [...points] });
      return { measurement, points, isFinished };
    },
    async writeDraft({ measurement, points, isFinished }) {
      const log = logs.get(measurement.id) ?? { chunkCount: 0, points: [] };
      logs.set(measurement.id, log);
      await appendChunks(measurement.id, log, points);
      const document = { measurement, chunkCount: log.chunkCount, isFinished };
      await persistence.writeDocument(DRAFT_KEY_PREFIX + measurement.id, document);
    },
    async removeDraft(id) {
      const log = logs.get(id);
      if (!log) return;
      await persistence.removeKeys([DRAFT_KEY_PREFIX + id]);
      logs.delete(id);
      await persistence.removeKeys(
        Array.from({ length: log.chunkCount }, (_, index) => getChunkKey(id, index)),
      );
    },
  };
}
