declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
