// An entry point imports this module first: libraries look for these globals when they load.
import 'react-native-get-random-values';
import 'intl-pluralrules';
