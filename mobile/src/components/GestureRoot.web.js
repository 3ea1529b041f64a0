// In a browser the library's root is a plain view, and importing it would add a megabyte.
export { View as default } from 'react-native';
