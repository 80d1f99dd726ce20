import { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';
import type { ReasonCode } from '@/domain/commands/reason-code';
import { createRefusal, type Result } from '@/domain/commands/result';
import type { AuthService } from '@/services/auth/auth-service';
import { waitWithTimeout } from '@/utils/timeout';

export interface HttpClient {
  sendRequest(config: AxiosRequestConfig & { timeout: number }): Promise<Result<unknown>>;
}

const REASON_BY_HTTP_STATUS: Record<number, ReasonCode> = {
  400: 'invalidInput',
  401: 'sessionEnded',
  403: 'forbidden',
  404: 'notFound',
  413: 'fileTooLarge',
};

/** Adds the ID token to each request, and maps each transport error to a refusal. */
export function createHttpClient(axiosInstance: AxiosInstance, auth: Pick<AuthService, 'getIdToken'>): HttpClient {
  return {
    async sendRequest(config) {
      // Refreshing an expired token is a request too, with a longer timeout of its own.
      const idToken = (await waitWithTimeout(auth.getIdToken(), config.timeout)) ?? createRefusal('offline');
      if (!idToken.isAccepted) return idToken;

      try {
        const headers = { ...config.headers, ...(idToken.output && { Authorization: `Bearer ${idToken.output}` }) };
        const response = await axiosInstance.request<unknown>({ ...config, headers });
        return { isAccepted: true, output: response.data };
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        return createRefusal(
          error.response ? (REASON_BY_HTTP_STATUS[error.response.status] ?? 'serverError') : 'offline',
        );
      }
    },
  };
}
