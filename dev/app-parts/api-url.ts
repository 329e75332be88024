/** The dev API runs on the machine that serves the bundle. */
export const apiUrlOn = (host: string) => `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
