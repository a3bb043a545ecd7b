import {Linking, Platform, Share} from 'react-native';
import linksService from './linksService';

describe.each([
  ['ios', 'https://maps.apple.com/?daddr='],
  ['android', 'geo:0,0?q='],
])('on %s', (os, directionsPrefix) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    Linking.openURL.mockResolvedValue();
  });

  test('dials only digits and a leading +', async () => {
    await linksService.openDialer('+1 (312) 555-0142#');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+13125550142');
  });

  test('keeps an address as text in the directions link', async () => {
    await linksService.openDirections('5th & Main #2\n50%+🏠');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      `${directionsPrefix}5th%20%26%20Main%20%232%0A50%25%2B%F0%9F%8F%A0`,
    );
  });

  test.each(['openDialer', 'openDirections'])(
    '%s resolves to unavailable on a rejection',
    async name => {
      Linking.openURL.mockRejectedValue(new Error('No handler'));

      expect(await linksService[name]('1')).toBe('unavailable');
    },
  );

  test('shares text through the system sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({});

    await linksService.shareText('Hello');

    expect(Share.share).toHaveBeenLastCalledWith({message: 'Hello'});
  });
});
