import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { links } from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const house = { address: '3 Mill & Weir #2', lat: 47.1, lng: 9.5 };

test('a call dials the number without its remark', async () => {
  await links.call('+44 7700 900123 ext. 4');
  expect(openURL).toHaveBeenLastCalledWith('tel:+447700900123');
});

test('the words of a text cannot add to its link', async () => {
  await links.text('+447700900123', 'Cut & colour?');
  const joint = Platform.select({ ios: '&', android: '?' });
  expect(openURL).toHaveBeenLastCalledWith(
    `sms:+447700900123${joint}body=Cut%20%26%20colour%3F`,
  );
  await links.email('ada?cc=x@example.com');
  expect(openURL).toHaveBeenLastCalledWith('mailto:ada%3Fcc%3Dx@example.com');
});

test('directions lead to the point, or to the address if that is more exact', async () => {
  const leadsTo = (to) =>
    expect(openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: `maps://?daddr=${to}&dirflg=d`,
        android: `geo:0,0?q=${to}`,
      }),
    );
  await links.directions({ ...house, addressStatus: 'house' });
  leadsTo('47.1%2C9.5');
  await links.directions({ ...house, addressStatus: 'street' });
  leadsTo('3%20Mill%20%26%20Weir%20%232');
});

test('a missing app is named', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(links.call('0123456')).rejects.toThrow('no phone app');
});
