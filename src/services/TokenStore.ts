import type {Schemas} from '../domain/types';
import type {SecureStorage} from '../platform/types';

type TokenPair = Schemas['TokenPair'];

/** Holds the session's tokens in memory and in the keychain. */
export class TokenStore {
  private tokens: TokenPair | null = null;

  constructor(private readonly secureStorage: SecureStorage) {}

  getTokens(): TokenPair | null {
    return this.tokens;
  }

  /** An unreadable keychain item counts as having no tokens, which asks for a sign-in. */
  async loadTokens(): Promise<void> {
    this.tokens = await this.secureStorage
      .readSecret()
      .then(secret => JSON.parse(secret ?? 'null'))
      .catch(() => null);
  }

  async saveTokens({token, refreshToken}: TokenPair): Promise<void> {
    this.tokens = {token, refreshToken};
    await this.secureStorage.writeSecret(JSON.stringify(this.tokens));
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
    await this.secureStorage.clearSecret();
  }
}
