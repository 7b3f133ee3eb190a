// The globals that Hermes lacks. Each entry point imports this module first.

// `crypto.getRandomValues`, for record ids and the database key.
import 'react-native-get-random-values';
