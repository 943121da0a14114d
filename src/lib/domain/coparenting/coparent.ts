import { z } from 'zod';

import { personNameSchema } from '../people';
import { createOptionalTextSchema } from '../text';
import { sharePercentSchema } from './shares';

const MAX_OWN_NAME_LENGTH = 30;

export const coparentProfileSchema = z.object({
  name: personNameSchema,
  /** The parent's own name on statements, or an empty string. */
  ownName: createOptionalTextSchema(MAX_OWN_NAME_LENGTH),
  defaultSharePercent: sharePercentSchema,
});

export type CoparentProfile = z.infer<typeof coparentProfileSchema>;

export interface Coparent extends CoparentProfile {
  isEnabled: boolean;
  hasSchedule: boolean;
}
