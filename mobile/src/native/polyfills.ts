// The globals that React Native lacks or implements only in part. Each entry point imports this module first.

// `crypto.getRandomValues`, for record ids and the database key.
import 'react-native-get-random-values';
// React Native's own `URL` accepts any text, so Firebase would take the functions' region for a custom domain.
import 'react-native-url-polyfill/auto';
