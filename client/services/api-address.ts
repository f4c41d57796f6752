export const apiAddress = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(
  /\/+$/,
  '',
);
