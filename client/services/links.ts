import { type Location, pointOf } from '@roundbrush/core/places/location';
import { Platform } from 'react-native';
import { openLink } from '@/services/open-link';

async function open(url: string, app: string) {
  try {
    await openLink(url);
  } catch {
    throw new Error(`This device has no ${app} app to open`);
  }
}

/** The digits to dial, without any extension or remark after them. */
const dialable = (phone: string) =>
  /\+?\d+/.exec(phone.replace(/[\s()./-]/g, ''))?.[0] ?? '';

function directionsUrl(location: Location) {
  // The maps app may know a house of which our map has only the street.
  const point = location.addressStatus === 'street' ? null : pointOf(location);
  const to = encodeURIComponent(
    point ? `${point.lat},${point.lng}` : (location.address ?? ''),
  );
  return Platform.select({
    ios: `maps://?daddr=${to}&dirflg=d`,
    android: `geo:0,0?q=${to}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${to}`,
  });
}

/** Hands over to the phone's own apps. Nothing is sent until the user does. */
export const links = {
  call: (phone: string) => open(`tel:${dialable(phone)}`, 'phone'),
  text(phone: string, body?: string) {
    const joint = Platform.OS === 'ios' ? '&' : '?';
    const query = body ? `${joint}body=${encodeURIComponent(body)}` : '';
    return open(`sms:${dialable(phone)}${query}`, 'messaging');
  },
  email: (address: string) =>
    open(
      `mailto:${address.split('@').map(encodeURIComponent).join('@')}`,
      'mail',
    ),
  directions: (location: Location) => open(directionsUrl(location), 'maps'),
};
