import { z } from 'zod';
import { REPORT_REASONS, REPORT_TARGET_TYPES } from '../../shared/accounts.js';
import { idSchema } from '../framework/schemas.js';
import { createReport } from './reports.js';

export const actions = {
  'reports.create': {
    schema: z.strictObject({
      targetType: z.enum(REPORT_TARGET_TYPES),
      targetId: idSchema,
      reason: z.enum(REPORT_REASONS),
    }),
    run: createReport,
  },
};
