import { UNREADABLE_MESSAGE, type Unreadable } from '@algebra-photo-solver/api';
import type { Failure } from '../../stores/sendJob';

interface Words {
  title: string;
  text: string;
}

const ADVICE = {
  offline: 'Nothing was sent. Connect to the internet, then retry.',
  unreachable: 'Check your connection, then retry.',
  timeout: 'Your problem is still here.',
  busy: 'Your problem is still here. Retry in a minute.',
  error: 'Your problem is still here.',
  'too-large': 'Crop it closer to the problem.',
} as const;

function wordsForUnread(
  { drafts, working, isAmbiguous, doubt, problems = [] }: Unreadable,
  isPhoto: boolean,
): Words {
  if (drafts.length === 0) {
    return isPhoto
      ? {
          title: UNREADABLE_MESSAGE,
          text: 'Hold the phone flat, in good light, with one problem in the frame.',
        }
      : { title: "Couldn't find a math problem in that.", text: 'Check what you typed.' };
  }
  if (isAmbiguous) return { title: 'Which one do you mean?', text: 'It can be read in more than one way.' };
  const text = working
    ? 'Check these lines as your own working, or solve just one.'
    : 'Solve one, or edit it first.';
  if (!isPhoto || problems.length > 1) return { title: 'That looks like more than one problem.', text };
  if (working) return { title: 'Is this your working?', text };
  const doubtful = doubt && drafts[0]?.slice(doubt.start, doubt.end).trim();
  return {
    title: drafts.length > 1 ? 'Is one of these your problem?' : 'Is this your problem?',
    text: doubtful
      ? `The marked “${doubtful}” was hard to read. Check it against the photo.`
      : 'Check it against the photo, then solve or edit it.',
  };
}

export function wordsFor(failure: Failure, isPhoto: boolean): Words {
  if (failure.status === 'unsupported') return { title: "Can't solve this one.", text: failure.message };
  if (failure.status === 'unreadable') return wordsForUnread(failure, isPhoto);
  return { title: failure.message, text: ADVICE[failure.status] };
}
