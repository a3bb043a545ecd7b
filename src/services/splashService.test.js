import BootSplash from 'react-native-bootsplash';
import splashService from './splashService';

jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));

test('fades the splash out', () => {
  splashService.hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
