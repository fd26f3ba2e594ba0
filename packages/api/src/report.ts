import * as z from 'zod';
import { MAX_ANSWER_LENGTH, MAX_WITHDRAWN_REPORTS } from './limits';
import { solvedSchema } from './solveReply';
import { noteSchema, problemTextSchema, requestIdSchema } from './solveRequest';

/** The body of `POST /report`: text only, and stored with no user id. */
export const reportSchema = z.object({
  /** Made up by the app, so that a report which is sent twice is stored once. */
  reportId: requestIdSchema.optional(),
  problemText: problemTextSchema,
  note: noteSchema.default(''),
  finalAnswer: z.string().min(1).max(MAX_ANSWER_LENGTH),
  source: solvedSchema.shape.source.optional(),
});
export type Report = z.infer<typeof reportSchema>;

/** The body of `POST /report/withdraw`. It needs no token: only the device that made up an id knows it. */
export const withdrawalSchema = z.object({
  reportIds: z.array(requestIdSchema).min(1).max(MAX_WITHDRAWN_REPORTS),
});
