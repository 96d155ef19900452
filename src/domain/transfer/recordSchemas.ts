import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';

import { MATERIALS } from '../material';
import { isMonthKey } from '../monthKey';
import { FAIL_REASONS } from '../session';
import { isValidLengthMinutes } from '../sessionLength';
import { normalizeSubjectName, validateSubjectName } from '../subjectName';
import { MINUTE_SECONDS } from '../time';

const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

/** The ISO pattern allows 30 February, which `Date.parse` would read as a day in March. */
function hasExistingDay(timestamp: string): boolean {
  const day = Number(timestamp.slice(8, 10));
  return (
    day <= 28 || isExists(Number(timestamp.slice(0, 4)), Number(timestamp.slice(5, 7)) - 1, day)
  );
}

const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(hasExistingDay),
  v.transform((text) => Date.parse(text)),
  v.number(),
  v.minValue(0),
);

export const subjectSchema = v.object({
  id: idSchema,
  name: v.pipe(
    v.string(),
    v.check((name) => validateSubjectName(name, []) === null),
    v.transform(normalizeSubjectName),
  ),
  colorHex: v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/i), v.toUpperCase()),
  sortIndex: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 31)),
  archived: v.boolean(),
  createdAt: timestampSchema,
});

// Some JSON tools drop keys whose value is null, so a missing nullable key reads as null.
export const sessionSchema = v.object({
  id: idSchema,
  subjectId: idSchema,
  plannedSeconds: v.pipe(
    v.number(),
    v.check((seconds) => isValidLengthMinutes(seconds / MINUTE_SECONDS)),
  ),
  startedAt: timestampSchema,
  endsAt: timestampSchema,
  endedAt: v.nullish(timestampSchema, null),
  status: v.picklist(['running', 'completed', 'abandoned']),
  failReason: v.nullish(v.picklist(FAIL_REASONS), null),
  lastBackgroundedAt: v.nullish(timestampSchema, null),
  monthKey: v.pipe(v.string(), v.check(isMonthKey)),
  material: v.picklist(MATERIALS),
});
