import type { SecretStore } from '@/platform/persistence';

export const IFTTT_SECRET_KEY = 'ifttt';

export function getConnectionSecretKey(connectionId: string): string {
  return `connection.${connectionId}`;
}

/** A secret store that remembers every value it has handled, so that logs and reports can omit them. */
export class RedactingSecretStore implements SecretStore {
  private readonly knownSecrets = new Set<string>();

  constructor(private readonly secretStore: SecretStore) {}

  async getSecret(key: string): Promise<string | null> {
    const secret = await this.secretStore.getSecret(key);
    if (secret) this.knownSecrets.add(secret);
    return secret;
  }

  setSecret(key: string, secret: string): Promise<void> {
    this.knownSecrets.add(secret);
    return this.secretStore.setSecret(key, secret);
  }

  deleteSecret(key: string): Promise<void> {
    return this.secretStore.deleteSecret(key);
  }

  redactSecrets(text: string): string {
    return [...this.knownSecrets].reduce((result, secret) => result.replaceAll(secret, '[redacted]'), text);
  }
}
