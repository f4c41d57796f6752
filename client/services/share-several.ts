// A module of its own, so that the library loads only when it is needed.
import Share from 'react-native-share';

/** Opens one share sheet for several files, which expo-sharing cannot do. */
export async function shareSeveral(urls: string[], type: string) {
  await Share.open({ urls, type, failOnCancel: false });
}
