import * as z from 'zod/mini';

import type { MaterialInputs } from '@/types/materials';
import type { Measurement, WalkDetails } from '@/types/measurement';
import type { Settings } from '@/types/settings';

/** Every stored value is a JSON object with this `version`. See docs/formats.md. */
export const FORMAT_VERSION = 1;

export const versionSchema = z.object({ version: z.int() });

const nullableNumber = z.nullable(z.number());
const wasteSchema = z.nullable(z.object({ wastePercent: z.number() }));

const materialsSchema: z.ZodMiniType<MaterialInputs> = z.object({
  fence: z.nullable(z.object({ panelWidthM: z.number() })),
  fill: z.nullable(z.object({ depthM: z.number(), bagVolumeM3: nullableNumber })),
  cover: wasteSchema,
  edging: wasteSchema,
});

const walkSchema: z.ZodMiniType<WalkDetails> = z.object({
  closure: z.nullable(
    z.object({
      firstSeq: z.int(),
      lastSeq: z.int(),
      drift: z.object({ x: z.number(), z: z.number() }),
    }),
  ),
  isGapSpread: z.boolean(),
  scaleFactor: z.number(),
  adjustments: z.object({
    hasStraightSides: z.boolean(),
    edgeOffsetM: z.number(),
    sideOffsets: z.array(z.object({ anchorSeq: z.int(), offsetM: z.number() })),
    gapAnchorSeqs: z.array(z.int()),
    isScaleApplied: z.boolean(),
  }),
  slope: z.nullable(z.object({ groundLengthM: z.number(), riseM: z.number() })),
  materials: materialsSchema,
});

export const measurementSchema: z.ZodMiniType<Measurement> = z.object({
  id: z.string(),
  kind: z.enum(['line', 'loop', 'structureHeight', 'heightAboveGround', 'jumpHeight', 'climbGain']),
  name: z.string(),
  defaultName: z.string(),
  notes: z.string(),
  createdAt: z.iso.datetime(),
  durationS: z.number(),
  lengthM: nullableNumber,
  perimeterM: nullableNumber,
  areaM2: nullableNumber,
  diameterM: nullableNumber,
  radiusM: nullableNumber,
  heightM: nullableNumber,
  gainUpM: nullableNumber,
  gainDownM: nullableNumber,
  closureGapM: nullableNumber,
  method: z.string(),
  confidence: z.int(),
  confidenceLevel: z.enum(['high', 'medium', 'low']),
  confidenceReasons: z.array(z.string()),
  status: z.enum(['draft', 'saved']),
  notice: z.string(),
  thumbnail: z.array(z.number()),
  walk: z.optional(walkSchema),
  sighting: z.optional(z.object({ distanceM: z.number(), cameraHeightM: z.number() })),
});

/** Records are validated one by one, so that a bad record does not hide the rest of its page. */
export const listPageSchema = z.object({ measurements: z.array(z.unknown()) });

export const pathPartSchema = z.object({ pointCount: z.int(), points: z.string() });

export const draftSchema = z.object({
  measurement: measurementSchema,
  chunkCount: z.int(),
  isFinished: z.boolean(),
});

export const draftChunkSchema = z.object({ firstSeq: z.int(), points: z.string() });

export const settingsSchema: z.ZodMiniType<Partial<Settings>> = z.partial(
  z.object({
    unitSystem: z.enum(['metric', 'imperial']),
    areaUnit: z.enum(['m2', 'ft2', 'ha', 'acre']),
    decimals: z.literal([0, 1, 2]),
    closureThresholdM: z.number().check(z.gte(0.5), z.lte(2)),
    haptics: z.boolean(),
    scaleFactor: z.number().check(z.positive()),
  }),
);
