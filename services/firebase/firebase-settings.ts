import { z } from 'zod';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  functionsUrl: string;
}

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FUNCTIONS_URL: z.url({ protocol: /^https$/ }),
});

export function parseFirebaseSettings(
  environment: Record<keyof z.infer<typeof environmentSchema>, string | undefined>,
): FirebaseSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (!data) throw new Error(`Invalid Firebase settings (see .env.example):\n${z.prettifyError(error)}`);
  return {
    apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    functionsUrl: data.EXPO_PUBLIC_FUNCTIONS_URL,
  };
}
