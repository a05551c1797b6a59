import * as v from 'valibot';

import type { MaterialInputs } from '@/types/materials';
import type { Measurement, WalkDetails } from '@/types/measurement';
import type { Settings } from '@/types/settings';

/** Every stored value is a JSON object with this `version`. See docs/formats.md. */
export const FORMAT_VERSION = 1;

const integer = v.pipe(v.number(), v.integer());
const nullableNumber = v.nullable(v.number());

export const versionSchema = v.object({ version: integer });

const wasteSchema = v.nullable(v.object({ wastePercent: v.number() }));

const materialsSchema: v.GenericSchema<MaterialInputs> = v.object({
  fence: v.nullable(v.object({ panelWidthM: v.number() })),
  fill: v.nullable(v.object({ depthM: v.number(), bagVolumeM3: nullableNumber })),
  cover: wasteSchema,
  edging: wasteSchema,
});

const walkSchema: v.GenericSchema<WalkDetails> = v.object({
  closure: v.nullable(
    v.object({
      firstSeq: integer,
      lastSeq: integer,
      drift: v.object({ x: v.number(), z: v.number() }),
    }),
  ),
  isGapSpread: v.boolean(),
  scaleFactor: v.number(),
  adjustments: v.object({
    hasStraightSides: v.boolean(),
    edgeOffsetM: v.number(),
    sideOffsets: v.array(v.object({ anchorSeq: integer, offsetM: v.number() })),
    gapAnchorSeqs: v.array(integer),
    isScaleApplied: v.boolean(),
  }),
  slope: v.nullable(v.object({ groundLengthM: v.number(), riseM: v.number() })),
  materials: materialsSchema,
});

export const measurementSchema: v.GenericSchema<Measurement> = v.object({
  id: v.string(),
  kind: v.picklist([
    'line',
    'loop',
    'structureHeight',
    'heightAboveGround',
    'jumpHeight',
    'climbGain',
  ]),
  name: v.string(),
  defaultName: v.string(),
  notes: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  durationS: v.number(),
  lengthM: nullableNumber,
  perimeterM: nullableNumber,
  areaM2: nullableNumber,
  diameterM: nullableNumber,
  radiusM: nullableNumber,
  heightM: nullableNumber,
  gainUpM: nullableNumber,
  gainDownM: nullableNumber,
  closureGapM: nullableNumber,
  method: v.string(),
  confidence: integer,
  confidenceLevel: v.picklist(['high', 'medium', 'low']),
  confidenceReasons: v.array(v.string()),
  status: v.picklist(['draft', 'saved']),
  notice: v.string(),
  thumbnail: v.array(v.number()),
  walk: v.optional(walkSchema),
  sighting: v.optional(v.object({ distanceM: v.number(), cameraHeightM: v.number() })),
});

/** Records are validated one by one, so that a bad record does not hide the rest of its page. */
export const listPageSchema = v.object({ measurements: v.array(v.unknown()) });

export const pathPartSchema = v.object({ pointCount: integer, points: v.string() });

export const draftSchema = v.object({
  measurement: measurementSchema,
  chunkCount: integer,
  isFinished: v.boolean(),
});

export const draftChunkSchema = v.object({ firstSeq: integer, points: v.string() });

export const settingsSchema: v.GenericSchema<Partial<Settings>> = v.partial(
  v.object({
    unitSystem: v.picklist(['metric', 'imperial']),
    areaUnit: v.picklist(['m2', 'ft2', 'ha', 'acre']),
    decimals: v.picklist([0, 1, 2]),
    closureThresholdM: v.pipe(v.number(), v.minValue(0.5), v.maxValue(2)),
    haptics: v.boolean(),
    scaleFactor: v.pipe(v.number(), v.gtValue(0)),
  }),
);
