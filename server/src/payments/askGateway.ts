import type { Context } from '../context';

// Well inside the app's 15 seconds, so that it hears "pending" rather than nothing.
const PATIENCE_MS = 8000;

/** How long a payment waits for the call under way before the sweep repeats it. */
export const RETRY_AFTER_MINUTES = 0.5;

/** A gateway call's answer, or null when its outcome is unknown. */
export const askGateway = async <Answer>(
  { log }: Context,
  call: Promise<Answer>,
): Promise<{ answer: Answer } | null> => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error('The gateway did not answer')),
      PATIENCE_MS,
    );
  });

  try {
    return { answer: await Promise.race([call, deadline]) };
  } catch (error) {
    log.warn({ err: error }, 'gateway outcome unknown');
    return null;
  } finally {
    clearTimeout(timer);
  }
};
