import type { Biometrics } from '@/services/biometrics/biometrics';

export interface FakeBiometrics extends Biometrics {
  getPromptCount(): number;
  isPrompting(): boolean;
  answerPrompt(isRecognized: boolean): void;
}

export function createFakeBiometrics(): FakeBiometrics {
  let promptCount = 0;
  let resolvePrompt: ((isRecognized: boolean) => void) | null = null;
  return {
    isAvailable: async () => true,
    authenticateUser() {
      promptCount += 1;
      return new Promise((resolve) => (resolvePrompt = resolve));
    },
    getPromptCount: () => promptCount,
    isPrompting: () => resolvePrompt !== null,
    answerPrompt(isRecognized) {
      resolvePrompt?.(isRecognized);
      resolvePrompt = null;
    },
  };
}
