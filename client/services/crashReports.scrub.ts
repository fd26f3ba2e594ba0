import type { ErrorEvent, Exception } from '@sentry/react-native';

/** An error's message can quote its input, such as a problem or a note, so only its class and stack are kept. */
function withoutMessage({ type, mechanism, stacktrace }: Exception): Exception {
  // The stack is parsed from text that begins with the message, whose lines can pass for frames with no position.
  const frames = stacktrace?.frames?.filter(
    ({ lineno, colno }) => lineno !== undefined && colno !== undefined,
  );
  return {
    type: type ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames?.length ? { frames } : undefined,
  };
}

/** Names what may be sent, so that whatever a later SDK adds stays out. */
export function withoutStudentData(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, sdk, fingerprint, tags } = event;
  // With the release, these find the source maps.
  const { dist, debug_meta } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    debug_meta,
    environment,
    sdk,
    fingerprint,
    tags: { os: tags?.os, reason: tags?.reason },
    exception: { values: event.exception?.values?.map(withoutMessage) },
  };
}
