// The one that needs no Reanimated, which metro.config.js leaves out of the web build.
export { Swipeable } from 'react-native-gesture-handler';
