import axios, {type AxiosInstance, type AxiosRequestConfig, type AxiosResponse} from 'axios';
import * as z from 'zod';
import {
  backupVersionSchema,
  remoteBackupSchema,
  sessionSchema,
  type EmailLocale,
  type BackupVersion,
  type RemoteBackup,
  type Session,
} from '@/contract/api';
import {REQUEST_TIMEOUT_MS} from '@/contract/limits';
import {SNAPSHOT_FORMAT_VERSION, type Snapshot} from '@/contract/snapshot';
import type {BackupApi} from '@/types/dependencies/BackupApi';
import {BackupApiError} from '@/types/dependencies/BackupApiError';
import {assertStatus, getErrorCode, parseResponse} from './parseResponse';

interface HttpBackupApiOptions {
  baseUrl: string;
  /**
   * Extra headers for uploads. With `Content-Encoding: gzip`, React Native's XMLHttpRequest, which axios uses on a
   * phone, compresses a string body natively. Browsers, Node and Expo's fetch do not compress a body.
   */
  uploadHeaders?: Record<string, string>;
}

const newerBackupSchema = z.object({snapshot: z.object({formatVersion: z.int().gt(SNAPSHOT_FORMAT_VERSION)})});

function createAuthHeaders(token: string): Record<string, string> {
  return {Authorization: `Bearer ${token}`};
}

export class HttpBackupApi implements BackupApi {
  private readonly client: AxiosInstance;

  constructor(private readonly options: HttpBackupApiOptions) {
    // With validateStatus: null, axios rejects only when no complete response arrives.
    this.client = axios.create({baseURL: options.baseUrl, validateStatus: null});
  }

  async requestCode(email: string, locale: EmailLocale): Promise<void> {
    const response = await this.sendRequest({method: 'POST', url: '/auth/request', data: {email, locale}});
    assertStatus(response, 204);
  }

  async verifyCode(email: string, code: string): Promise<Session> {
    const response = await this.sendRequest({method: 'POST', url: '/auth/verify', data: {email, code}});
    return parseResponse(response, sessionSchema);
  }

  async uploadBackup(token: string, baseRevision: string | null, snapshot: Snapshot): Promise<BackupVersion> {
    const headers = {...createAuthHeaders(token), ...this.options.uploadHeaders};
    const response = await this.sendRequest({method: 'PUT', url: '/backup', headers, data: {baseRevision, snapshot}});
    return parseResponse(response, backupVersionSchema);
  }

  async downloadBackup(token: string): Promise<RemoteBackup | null> {
    const response = await this.sendRequest({method: 'GET', url: '/backup', headers: createAuthHeaders(token)});
    // The status alone is not enough: a proxy or a wrong baseUrl also yields 404.
    if (getErrorCode(response) === 'backupNotFound') {
      return null;
    }
    if (newerBackupSchema.safeParse(response.data).success) {
      throw new BackupApiError('unsupportedFormat');
    }
    return parseResponse(response, remoteBackupSchema);
  }

  async revokeSession(token: string): Promise<void> {
    await this.deleteResource('/auth/session', token);
  }

  async deleteAccount(token: string): Promise<void> {
    await this.deleteResource('/account', token);
  }

  private async deleteResource(url: string, token: string): Promise<void> {
    const response = await this.sendRequest({method: 'DELETE', url, headers: createAuthHeaders(token)});
    assertStatus(response, 204);
  }

  private async sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    // axios's own timeout arrives as a network error on Android, and measures only idle time on iOS.
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    try {
      return await this.client.request({...config, signal});
    } catch {
      throw new BackupApiError(signal.aborted ? 'timeout' : 'offline');
    }
  }
}
