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

  /** A failed keychain read counts as having no tokens, which asks for a sign-in. */
  async loadTokens(): Promise<void> {
    const secret = await this.secureStorage.readSecret().catch(() => null);
    this.tokens = JSON.parse(secret ?? 'null');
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
