import { signInAnonymously, type Auth, type User } from 'firebase/auth';

/** Gives the kept user or signs one in. Callers share an attempt, since two at once would make two users. */
export function anonymousUser(auth: Auth): () => Promise<User> {
  let attempt: Promise<User> | undefined;
  return () =>
    (attempt ??= signInAnonymously(auth)
      .then(({ user }) => user)
      .finally(() => {
        attempt = undefined;
      }));
}
