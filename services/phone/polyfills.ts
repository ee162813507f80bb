// An entry imports this file before any other.

// uuid needs crypto.getRandomValues.
import 'react-native-get-random-values';
// expo-file-system joins paths by setting a URL's pathname, which is read-only in React Native.
import 'react-native-url-polyfill/auto';
