import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  require('./browser/index.js');
} else {
  require('./phone.js');
}
