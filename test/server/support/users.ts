import { LOCAL_HOST, PORTS } from 'dev/emulators/addresses';

export interface TestUser {
  uid: string;
  token: string;
}

export async function newUser(): Promise<TestUser> {
  const response = await fetch(
    `http://${LOCAL_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulated`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{}',
    },
  );
  const { localId, idToken } = await response.json();
  return { uid: localId, token: idToken };
}

/** The same token as if issued two hours ago. The emulator's tokens are unsigned. */
export function expired(token: string): string {
  const [header, payload] = token.split('.');
  const claims = JSON.parse(Buffer.from(payload!, 'base64url').toString());
  const aged = { ...claims, iat: claims.iat - 7200, exp: claims.exp - 7200 };
  return `${header}.${Buffer.from(JSON.stringify(aged)).toString('base64url')}.`;
}
