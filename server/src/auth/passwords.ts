import argon2 from 'argon2';

/** The minimum cost that OWASP recommends for argon2id; `memoryCost` is in KiB. */
const HASH_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
} as const;

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize(), HASH_OPTIONS);
}

/** A null `passwordHash` (no such account) takes as long to refuse as a wrong `password`. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null)
    return argon2.verify(passwordHash, password.normalize());
  await hashPassword(password);
  return false;
}
