import type { SolveReply } from '@algebra-photo-solver/api';
import type { Reading } from '@algebra-photo-solver/reader';
import { NOTHING_READ, underInstruction } from './replies';

/** The reply to a picture that holds no one problem to solve. None of these is charged. */
export function replyForReading(reading: Exclude<Reading, { status: 'read' }>): SolveReply {
  if (reading.status === 'nothing') return NOTHING_READ;
  const { drafts, instruction, working } = reading;
  const offer = { status: 'unreadable', drafts, instruction, working } as const;
  switch (reading.status) {
    case 'several':
      return { ...offer, problems: reading.problems };
    case 'doubtful':
      return { ...offer, doubt: reading.doubt ?? undefined };
    case 'needsFigure':
      return {
        status: 'failed',
        reason: 'unsupported',
        message: `This question needs its ${reading.figure}, which cannot be read. Type the problem with the values that it shows.`,
        problemText: underInstruction(instruction, drafts[0] ?? '').trim() || null,
      };
  }
}
