export const loadFormats = () =>
  import('./formats').catch((cause: unknown) => {
    throw new Error(
      'This part of the app could not be loaded. Go online and try again.',
      { cause },
    );
  });
