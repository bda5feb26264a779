import type {TokenStore} from '@/types/dependencies/TokenStore';

export class MemoryTokenStore implements TokenStore {
  private token: string | null = null;

  async getToken() {
    return this.token;
  }

  async setToken(token: string) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}
